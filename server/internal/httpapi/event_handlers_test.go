package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

func TestStormBlocksAThousandScaffoldsTogether(t *testing.T) {
	owner, siteID, _ := startSite(t)
	scaffoldIDs := fillSite(owner, siteID, 1000)

	response := owner.Post("/events", apitest.NewStormReport(siteID, scaffoldIDs)).RequireStatus(http.StatusCreated)

	require.Len(t, apitest.Decode[api.EventReportReply](response).Events, 1000)
	require.Equal(t, 1000, owner.Server.ExecuteSQL(t, "SELECT FROM scaffolds WHERE site_id = $1 AND state = 'blocked'", siteID))
}

func TestReleaseMadeBeforeHearingOfAStormLeavesTheBlock(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	owner.Create("/events", apitest.NewStormReport(siteID, []string{scaffoldID}))

	owner.Create("/inspections", apitest.NewRelease(scaffoldID))

	require.Equal(t, api.ScaffoldStateBlocked, owner.PullScaffold(scaffoldID).State)
}

func TestReleaseThatAcknowledgesTheStormClearsTheBlock(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	owner.Create("/events", apitest.NewStormReport(siteID, []string{scaffoldID}))

	owner.Create("/inspections", apitest.NewRelease(scaffoldID, object{"acknowledged_block_ids": []api.UUID{owner.Pull("").Events[0].ID}}))

	require.Equal(t, api.ScaffoldStateReleased, owner.PullScaffold(scaffoldID).State)
}

func TestUnusedTodayDoesNotBlock(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	owner.Create("/inspections", apitest.NewRelease(scaffoldID))

	owner.Create("/events", apitest.NewStormReport(siteID, []string{scaffoldID}, object{"kind": "unused_today"}))

	require.Equal(t, api.ScaffoldStateReleased, owner.PullScaffold(scaffoldID).State)
}

func TestManualBlockNeedsANote(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)

	owner.Post("/events", apitest.NewStormReport(siteID, []string{scaffoldID}, object{"kind": "manual_block", "note": " "})).
		RequireFieldError("note", domain.FieldRequired)
}

func TestEventRefusesOneScaffoldTwice(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)

	owner.Post("/events", apitest.NewStormReport(siteID, []string{scaffoldID, scaffoldID})).
		RequireFieldError("targets.1.scaffold_id", domain.FieldInvalid)
}

func TestEventWithAScaffoldOfAnotherSiteStoresNothing(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	_, otherScaffoldID := owner.CreateSiteWithScaffold()

	owner.Post("/events", apitest.NewStormReport(siteID, []string{scaffoldID, otherScaffoldID})).
		RequireError(http.StatusNotFound, domain.CodeNotFound)

	require.Empty(t, owner.Pull("").Events)
}
