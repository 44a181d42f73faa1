package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
)

func TestScaffoldIsReleasedBlockedAndReleasedAgain(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	foreman := owner.AddMember(siteID, api.RoleForeman)
	requireState := func(expected api.ScaffoldState) {
		t.Helper()
		require.Equal(t, expected, foreman.PullScaffold(scaffoldID).State)
	}
	requireState(api.ScaffoldStateErectedNotReleased)

	firstReleaseID := owner.Create("/inspections", apitest.NewRelease(scaffoldID))
	foreman.Create("/inspections", apitest.NewDailyCheck(scaffoldID))
	requireState(api.ScaffoldStateReleased)

	photoID := uuid.NewString()
	defectID := foreman.Create("/defects", apitest.NewRedDefect(scaffoldID, photoID))
	foreman.UploadPhoto(defectID, photoID, apitest.NewJPEG(640, 480)).RequireStatus(http.StatusCreated)
	requireState(api.ScaffoldStateBlocked)

	foreman.Post("/defects/"+defectID+"/closing", apitest.NewClosing()).RequireStatus(http.StatusOK)
	requireState(api.ScaffoldStateBlocked)

	owner.Create("/inspections", apitest.NewRelease(scaffoldID, object{
		"acknowledged_block_ids": []string{defectID}, "previous_inspection_id": firstReleaseID,
	}))
	requireState(api.ScaffoldStateReleased)

	foreman.Create("/events", apitest.NewStormReport(siteID, []string{scaffoldID}))
	requireState(api.ScaffoldStateBlocked)

	owner.Post("/scaffolds/"+scaffoldID+"/dismantling", apitest.NewPush(object{"dismantled_on": apitest.GetDate(0)})).
		RequireStatus(http.StatusOK)
	requireState(api.ScaffoldStateDismantled)
}
