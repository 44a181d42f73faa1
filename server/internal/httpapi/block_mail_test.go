package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
)

var notReleased = object{"result": "not_released", "next_deadline": nil, "remarks": "Anker fehlen"}

func TestStormAndItsRepeatSendOneMailThatNamesAllScaffolds(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	member := owner.AddMember(siteID, api.RoleForeman)
	secondID := owner.Create("/scaffolds", apitest.NewScaffold(siteID, object{"label": "Treppenturm <b>"}))
	report := apitest.NewStormReport(siteID, []string{scaffoldID, secondID})

	owner.Post("/events", report)
	owner.Post("/events", report)

	mails := owner.Server.TakeMails(t, member.Email)
	require.Len(t, mails, 1)
	require.Contains(t, mails[0].Body, "- North façade\n- Treppenturm <b>\n\nGrund: Sturm")
}

func TestRedDefectMailsTheOtherMembersOnly(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	reporter := owner.AddMember(siteID, api.RoleForeman)

	reporter.Create("/defects", apitest.NewRedDefect(scaffoldID, uuid.NewString()))

	require.Len(t, owner.Server.TakeMails(t, owner.Email), 1)
	require.Empty(t, owner.Server.TakeMails(t, reporter.Email))
}

func TestMemberWhoTurnedBlockMailsOffGetsNone(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	member := owner.AddMember(siteID, api.RoleForeman)
	member.Patch("/profile", apitest.NewPush(object{"notify_block_mail": false}))

	owner.Create("/defects", apitest.NewRedDefect(scaffoldID, uuid.NewString()))

	require.Empty(t, owner.Server.TakeMails(t, member.Email))
}

func TestNotReleasedMailsOnlyWhenItEndsARelease(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	member := owner.AddMember(siteID, api.RoleForeman)

	owner.Create("/inspections", apitest.NewRelease(scaffoldID, notReleased))
	owner.Create("/inspections", apitest.NewRelease(scaffoldID))
	owner.Create("/inspections", apitest.NewRelease(scaffoldID, notReleased))

	require.Len(t, owner.Server.TakeMails(t, member.Email), 1)
}
