package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/internal/apitest"
)

func TestDatabaseRefusesToChangeInspectionsAndEvents(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	owner.Create("/inspections", apitest.NewDailyCheck(scaffoldID, object{"lat": 52.5, "lng": 13.4}))
	owner.Create("/events", apitest.NewStormReport(siteID, []string{scaffoldID}))
	connection := owner.Server.ConnectDatabase(t)

	for _, statement := range []string{
		"UPDATE inspections SET remarks = 'Changed' WHERE site_id = $1",
		"UPDATE inspections SET lat = 0 WHERE site_id = $1",
		"UPDATE inspections SET inspector_id = NULL, lat = NULL, lng = NULL, inspector_name = 'Other' WHERE site_id = $1",
		"DELETE FROM inspections WHERE site_id = $1",
		"UPDATE scaffold_events SET kind = 'unused_today' WHERE site_id = $1",
		"DELETE FROM scaffold_events WHERE site_id = $1",
		"DELETE FROM scaffolds WHERE site_id = $1",
	} {
		_, err := connection.Exec(t.Context(), statement, siteID)
		require.ErrorContains(t, err, "immutable", statement)
	}
}

func TestDatabaseLetsAccountDeletionRemoveIDsAndCoordinates(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	owner.Create("/inspections", apitest.NewDailyCheck(scaffoldID, object{"lat": 52.5, "lng": 13.4}))

	require.Equal(t, 1, owner.Server.ExecuteSQL(t,
		"UPDATE inspections SET inspector_id = NULL, lat = NULL, lng = NULL, version = 4 WHERE site_id = $1", siteID))
}

func TestDatabaseDeletesRecordsTogetherWithTheirSite(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	owner.Create("/inspections", apitest.NewDailyCheck(scaffoldID))

	owner.Server.ExecuteSQL(t, "DELETE FROM sites WHERE id = $1", siteID)

	require.Zero(t, owner.Server.ExecuteSQL(t, "SELECT FROM inspections WHERE site_id = $1", siteID))
}
