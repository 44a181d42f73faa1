package httpapi_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/mail"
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
	owner.MarkEmailVerified()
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

func TestUnverifiedAddressGetsNoBlockMail(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)

	owner.AddMember(siteID, api.RoleForeman).Create("/defects", apitest.NewRedDefect(scaffoldID, uuid.NewString()))

	require.Empty(t, owner.Server.TakeMails(t, owner.Email))
}

// takeMailsWithSummary skips the delay of the summary that is queued for recipient.
func takeMailsWithSummary(recipient *apitest.Client) []mail.Message {
	t, server := recipient.T, recipient.Server
	server.WaitForRows(t, 0, "SELECT FROM queued_mails WHERE recipient = $1 AND content ->> 'items' IS NULL", recipient.Email)
	server.ExecuteSQL(t, "UPDATE queued_mails SET next_attempt_at = now() WHERE recipient = $1", recipient.Email)
	return server.TakeMails(t, recipient.Email)
}

// blockNewScaffolds blocks "Haus 1" to "Haus <scaffoldCount>", one push each.
func blockNewScaffolds(author *apitest.Client, siteID string, scaffoldCount int) {
	for index := range scaffoldCount {
		scaffoldID := author.Create("/scaffolds", apitest.NewScaffold(siteID, object{"label": fmt.Sprintf("Haus %d", index+1)}))
		author.Create("/defects", apitest.NewRedDefect(scaffoldID, uuid.NewString()))
	}
}

func TestBurstOfBlocksSendsFiveMailsAndOneSummary(t *testing.T) {
	owner, siteID, _ := startSite(t)
	member := owner.AddMember(siteID, api.RoleForeman)

	blockNewScaffolds(owner, siteID, 9)

	require.Len(t, takeMailsWithSummary(member), 6)
}

func TestSummaryNamesEachBlockThatGotNoMailOfItsOwn(t *testing.T) {
	owner, siteID, _ := startSite(t)
	member := owner.AddMember(siteID, api.RoleForeman)

	blockNewScaffolds(owner, siteID, 7)

	require.Contains(t, takeMailsWithSummary(member)[5].Body,
		"\n- Haus 6, Schulstraße Neubau: Roter Mangel\n- Haus 7, Schulstraße Neubau: Roter Mangel\n")
}

func TestBlockIsNotAddedToASummaryThatIsBeingSent(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	member := owner.AddMember(siteID, api.RoleForeman)
	blockNewScaffolds(owner, siteID, 6)
	const summaryQuery = "SELECT FROM queued_mails WHERE recipient = $1 AND content ->> 'kind' = 'block_summary'"
	owner.Server.WaitForRows(t, 1, summaryQuery, member.Email)
	owner.Server.ExecuteSQL(t, "UPDATE queued_mails SET attempt_count = 1 WHERE recipient = $1", member.Email)

	owner.Create("/defects", apitest.NewRedDefect(scaffoldID, uuid.NewString()))

	owner.Server.WaitForRows(t, 2, summaryQuery, member.Email)
}
