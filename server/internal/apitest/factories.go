package apitest

import (
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"

	"standfest/server/internal/calendar"
)

// Each factory returns a valid request body, with the members of overrides in place of its own.

// NewRegistration has a unique address.
func NewRegistration(overrides ...Object) Object {
	return merge(Object{
		"name": "Jörg Weiß", "company": "Weiß Bau GmbH", "role": "foreman",
		"email": uuid.NewString() + "@example.test", "password": Password,
	}, overrides)
}

// NewPush has only a new client_id, which is all that an edit needs.
func NewPush(overrides ...Object) Object {
	return merge(Object{"client_id": uuid.NewString()}, overrides)
}

// NewSite has only a name.
func NewSite(overrides ...Object) Object {
	return merge(NewPush(Object{"name": "Schulstraße Neubau"}), overrides)
}

// NewScaffold has the configuration that the inspection factories name.
func NewScaffold(siteID string, overrides ...Object) Object {
	return merge(NewPush(newConfiguration(), Object{"site_id": siteID, "label": "North façade", "erected_on": GetDate(0)}), overrides)
}

// NewDailyCheck has ten "yes" answers.
func NewDailyCheck(scaffoldID string, overrides ...Object) Object {
	return merge(NewPush(Object{
		"scaffold_id": scaffoldID, "kind": "daily", "performed_at": time.Now(), "performed_on": GetDate(0),
		"scaffold_label": "North façade", "configuration": newConfiguration(), "answers": NewAnswers(10, "yes"), "result": "ok",
	}), overrides)
}

// NewRelease is a qualified inspection that releases for seven days.
func NewRelease(scaffoldID string, overrides ...Object) Object {
	return merge(NewDailyCheck(scaffoldID, Object{
		"kind": "qualified", "result": "released", "reason": "initial", "next_deadline": GetDate(7), "signature_name": "Jörg Weiß",
	}), overrides)
}

// NewAnswers returns answerCount answers with the same value.
func NewAnswers(answerCount int, value string) []Object {
	answers := make([]Object, answerCount)
	for index := range answers {
		answers[index] = Object{"key": fmt.Sprintf("question_%d", index), "text": "Sind die Beläge vollständig?", "value": value}
	}
	return answers
}

// NewRedDefect declares one evidence photo with photoID.
func NewRedDefect(scaffoldID, photoID string, overrides ...Object) Object {
	return merge(NewPush(Object{
		"scaffold_id": scaffoldID, "description": "Guardrail missing", "color": "red", "created_at": time.Now(),
		"photos": []Object{NewPhotoDeclaration(Object{"client_id": photoID})},
	}), overrides)
}

// NewPhotoDeclaration is of the kind evidence.
func NewPhotoDeclaration(overrides ...Object) Object {
	return merge(NewPush(Object{"kind": "evidence", "taken_at": time.Now()}), overrides)
}

// NewClosing has no proof photo.
func NewClosing(overrides ...Object) Object {
	return merge(NewPush(Object{"closed_remark": "Guardrail fitted", "closed_at": time.Now()}), overrides)
}

// NewStormReport has one target per scaffold.
func NewStormReport(siteID string, scaffoldIDs []string, overrides ...Object) Object {
	targets := make([]Object, len(scaffoldIDs))
	for index, scaffoldID := range scaffoldIDs {
		targets[index] = NewPush(Object{"scaffold_id": scaffoldID})
	}
	return merge(NewPush(Object{
		"site_id": siteID, "kind": "storm", "occurred_on": GetDate(0), "reported_at": time.Now(), "targets": targets,
	}), overrides)
}

// GetDate returns the UTC date dayOffset days from today.
func GetDate(dayOffset int) calendar.Date {
	return calendar.DateOf(time.Now().UTC().AddDate(0, 0, dayOffset))
}

func newConfiguration() Object {
	return Object{"scaffold_class": 3, "load_kn_m2": 2, "width_class": "W06"}
}

func merge(base Object, overrides []Object) Object {
	for _, override := range overrides {
		maps.Copy(base, override)
	}
	return base
}
