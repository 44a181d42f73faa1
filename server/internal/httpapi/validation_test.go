package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

func TestSchemaViolationNamesTheFieldAndStoresNothing(t *testing.T) {
	owner, siteID, _ := startSite(t)
	cursor := owner.Pull("").Cursor
	cases := map[string]struct {
		field  string
		value  any
		reason string
	}{
		"blank text":            {"label", " \t\u00a0", "required"},
		"null text":             {"label", nil, "required"},
		"long text":             {"label", strings.Repeat("ä", 201), "too_long"},
		"NUL character":         {"erector", "a\x00b", "invalid"},
		"number as text":        {"scaffold_class", "3", "invalid"},
		"fraction":              {"scaffold_class", 3.5, "invalid"},
		"number out of range":   {"scaffold_class", 7, "out_of_range"},
		"zero load":             {"load_kn_m2", 0, "out_of_range"},
		"unknown enum value":    {"width_class", "W07", "invalid"},
		"day that is none":      {"erected_on", "2027-02-30", "invalid"},
		"year zero":             {"erected_on", "0000-01-01", "invalid"},
		"malformed UUID":        {"site_id", "42", "invalid"},
		"nil UUID":              {"client_id", uuid.Nil, "invalid"},
		"key in the wrong case": {"SCAFFOLD_CLASS", 9, "invalid"},
		"derived field":         {"state", "released", "invalid"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			owner.On(t, owner.Server).Post("/scaffolds", apitest.NewScaffold(siteID, object{testCase.field: testCase.value})).
				RequireFieldError(testCase.field, testCase.reason)
		})
	}
	require.Equal(t, cursor, owner.Pull(cursor).Cursor)
}

func TestEveryMissingFieldIsNamed(t *testing.T) {
	owner, _, _ := startSite(t)

	refusal := apitest.Decode[api.Error](owner.Post("/sites", object{}).RequireStatus(http.StatusUnprocessableEntity))

	require.Equal(t, map[string]string{"client_id": "required", "name": "required"}, refusal.FieldErrors)
}

func TestNestedFieldIsNamedByItsPath(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	answers := apitest.NewAnswers(10, "yes")
	answers[2]["value"] = "maybe"

	owner.Post("/inspections", apitest.NewDailyCheck(scaffoldID, object{"answers": answers})).RequireFieldError("answers.2.value", domain.FieldInvalid)
}

func TestWrongCaseKeyCannotOverrideAValidatedValue(t *testing.T) {
	owner, siteID, _ := startSite(t)
	items := newTemplateItems(8)
	items[0]["\u212aey"] = "" // The Kelvin sign sorts last, and encoding/json folds it to k.

	site := editSite(owner, siteID, object{"daily_template": items})

	require.Equal(t, "question_0", site.DailyTemplate.MustGet()[0].Key)
}

func TestTextIsTrimmedAndOtherwiseKept(t *testing.T) {
	owner, siteID, _ := startSite(t)
	name := `O'Brien "Süd" <b> \ ? @name 🏗️`

	site := editSite(owner, siteID, object{"name": "  " + name + "\n", "address": "   "})

	require.Equal(t, name, site.Name)
	require.True(t, site.Address.IsNull())
}

func TestTextLengthCountsCodePoints(t *testing.T) {
	owner, _, _ := startSite(t)

	owner.Post("/sites", apitest.NewSite(object{"name": strings.Repeat("🏗", 200)})).RequireStatus(http.StatusCreated)
}

func TestBodyThatIsNoJSONObjectIsMalformed(t *testing.T) {
	owner, _, _ := startSite(t)

	for _, body := range []string{"", "null", "[]", `{"name":`, `{"lat":1e999}`, strings.Repeat("[", 100_000)} {
		owner.SendBytes(http.MethodPost, "/sites", "application/json", []byte(body)).RequireError(http.StatusBadRequest, domain.CodeMalformedRequest)
	}
}

func TestOversizedJSONGets413AndNoResetConnection(t *testing.T) {
	owner, _, _ := startSite(t)

	for _, byteCount := range []int{256 << 10, 20 << 20} {
		owner.Post("/sites", apitest.NewSite(object{"name": strings.Repeat("a", byteCount)})).
			RequireError(http.StatusRequestEntityTooLarge, domain.CodePayloadTooLarge)
	}
}

func TestInvalidParameterIsNamed(t *testing.T) {
	owner, _, _ := startSite(t)

	owner.Patch("/sites/42", apitest.NewPush()).RequireFieldError("site_id", domain.FieldInvalid)
	owner.Get("/sync?since=not-a-cursor").RequireFieldError("since", domain.FieldInvalid)
	owner.Get("/sync?since="+strings.Repeat("A", 24001)).RequireFieldError("since", domain.FieldTooLong)
	owner.Get("/photos/key?thumbnail=small").RequireFieldError("thumbnail", domain.FieldInvalid)
	owner.WithHeader("X-Device-Time", "yesterday").Post("/sites", apitest.NewSite()).RequireFieldError("X-Device-Time", domain.FieldInvalid)
}

func TestAuthenticationComesBeforeValidation(t *testing.T) {
	apitest.StartServer(t).NewClient(t).Patch("/sites/42", object{"name": 1}).RequireError(http.StatusUnauthorized, domain.CodeUnauthorized)
}

func TestUnknownRouteAnswersInTheErrorFormat(t *testing.T) {
	apitest.StartServer(t).NewClient(t).Get("/unknown").RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestNoFieldValueCausesAServerError(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	defectID := owner.Create("/defects", apitest.NewRedDefect(scaffoldID, uuid.NewString()))
	values := []any{
		nil, "", " ", "x", -1, 0, 1e300, 5e-324, true, []any{}, []any{nil}, []any{1}, object{}, []object{{}}, uuid.New(),
		"1900-01-01", "2999-12-31", "1900-01-01T00:00:00+23:59", "2999-12-31T23:59:59.999999999-23:59",
	}
	fullSite := object{"address": "A", "lat": 1, "lng": 1, "working_weekdays": []int{1}, "federal_state": "BE"}
	for _, request := range []struct {
		method, path string
		body         object
	}{
		{http.MethodPost, "/sites", apitest.NewSite(fullSite)},
		{http.MethodPatch, "/sites/" + siteID, apitest.NewSite(fullSite, object{"daily_template": nil, "archived": false})},
		{http.MethodPatch, "/profile", apitest.NewPush(object{"name": "A", "role": "foreman", "notify_lead_days": 1})},
		{http.MethodPost, "/scaffolds", apitest.NewScaffold(siteID, object{"location_text": "", "usage_restrictions": "A"})},
		{http.MethodPatch, "/scaffolds/" + scaffoldID, apitest.NewPush(object{"scaffold_class": 3, "load_kn_m2": 2, "erected_on": "2027-01-01"})},
		{http.MethodPost, "/inspections", apitest.NewRelease(scaffoldID, object{"acknowledged_block_ids": []any{}, "previous_inspection_id": defectID})},
		{http.MethodPost, "/defects", apitest.NewRedDefect(scaffoldID, "", object{"color": "green", "photos": []any{}, "due_on": nil})},
		{http.MethodPost, "/defects/" + defectID + "/closing", apitest.NewClosing()},
		{http.MethodPost, "/events", apitest.NewStormReport(siteID, []string{scaffoldID}, object{"note": "A"})},
	} {
		for field := range request.body {
			for _, value := range values {
				response := owner.Send(request.method, request.path, apitest.NewPush(request.body, apitest.NewPush(), object{field: value}))
				require.Less(t, response.Status, http.StatusInternalServerError, "%s with %s = %#v", request.path, field, value)
			}
		}
	}
}
