package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

func editScaffold(client *apitest.Client, scaffoldID string, changes object) api.Scaffold {
	client.T.Helper()
	return apitest.Decode[api.Scaffold](client.Patch("/scaffolds/"+scaffoldID, apitest.NewPush(changes)).RequireStatus(http.StatusOK))
}

func TestScaffoldLoadMayNotExceedItsClass(t *testing.T) {
	owner, siteID, _ := startSite(t)

	owner.Post("/scaffolds", apitest.NewScaffold(siteID, object{"scaffold_class": 2, "load_kn_m2": 1.51})).
		RequireFieldError("load_kn_m2", domain.FieldOutOfRange)
}

func TestScaffoldEditCarriesClassAndLoadTogether(t *testing.T) {
	owner, _, scaffoldID := startSite(t)

	owner.Patch("/scaffolds/"+scaffoldID, apitest.NewPush(object{"scaffold_class": 1})).RequireFieldError("load_kn_m2", domain.FieldRequired)
	owner.Patch("/scaffolds/"+scaffoldID, apitest.NewPush(object{"load_kn_m2": 6})).RequireFieldError("scaffold_class", domain.FieldRequired)
}

func TestEditScaffoldStoresEmptyTextAndNull(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	editScaffold(owner, scaffoldID, object{"location_text": "Hof", "erector": "Gerüstbau Krüger"})

	scaffold := editScaffold(owner, scaffoldID, object{"location_text": "", "erector": nil})

	require.Empty(t, scaffold.LocationText)
	require.True(t, scaffold.Erector.IsNull())
}

func TestConfigurationEditEndsTheRelease(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	owner.Create("/inspections", apitest.NewRelease(scaffoldID))

	scaffold := editScaffold(owner, scaffoldID, object{"width_class": "W09"})

	require.Equal(t, api.ScaffoldStateErectedNotReleased, scaffold.State)
	require.True(t, scaffold.ValidUntil.IsNull())
}

func TestLabelEditKeepsTheRelease(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	owner.Create("/inspections", apitest.NewRelease(scaffoldID))

	require.Equal(t, api.ScaffoldStateReleased, editScaffold(owner, scaffoldID, object{"label": "Nordfassade"}).State)
}

func TestFirstDismantlingWins(t *testing.T) {
	owner, _, scaffoldID := startSite(t)

	for _, date := range []string{"2027-03-01", "2027-03-05"} {
		owner.Post("/scaffolds/"+scaffoldID+"/dismantling", apitest.NewPush(object{"dismantled_on": date})).RequireStatus(http.StatusOK)
	}

	require.EqualValues(t, "2027-03-01", owner.PullScaffold(scaffoldID).DismantledOn.MustGet())
}

func TestDatesDoNotDependOnTheDatabaseTimeZone(t *testing.T) {
	for _, timeZone := range []string{"Pacific/Kiritimati", "America/Adak"} {
		t.Setenv("PGTZ", timeZone)
		owner, siteID, _ := startSite(t)
		scaffoldID := owner.Create("/scaffolds", apitest.NewScaffold(siteID, object{"erected_on": "2027-03-28"}))
		owner.Create("/inspections", apitest.NewRelease(scaffoldID))

		scaffold := owner.PullScaffold(scaffoldID)

		require.EqualValues(t, "2027-03-28", scaffold.ErectedOn)
		require.Equal(t, apitest.GetDate(7), scaffold.ValidUntil.MustGet())
		require.WithinDuration(t, time.Now(), scaffold.UpdatedAt, time.Minute)
	}
}

// fillSite adds scaffolds until the site has scaffoldCount, and returns the ids of all.
func fillSite(owner *apitest.Client, siteID string, scaffoldCount int) []string {
	t, connection := owner.T, owner.Server.ConnectDatabase(owner.T)
	owner.Server.ExecuteSQL(t, `INSERT INTO scaffolds (id, site_id, label, scaffold_class, location_text, erected_on, state, updated_at, version)
		SELECT gen_random_uuid(), $1, 'Bay', 3, '', now(), 'erected_not_released', now(), 1
		FROM generate_series(1, $2 - (SELECT count(*) FROM scaffolds WHERE site_id = $1))`, siteID, scaffoldCount)
	var scaffoldIDs []string
	require.NoError(t, connection.QueryRow(t.Context(), "SELECT array_agg(id::text) FROM scaffolds WHERE site_id = $1", siteID).Scan(&scaffoldIDs))
	return scaffoldIDs
}

func TestSiteHasAtMost1000Scaffolds(t *testing.T) {
	owner, siteID, _ := startSite(t)
	fillSite(owner, siteID, 999)
	owner.Create("/scaffolds", apitest.NewScaffold(siteID))

	owner.Post("/scaffolds", apitest.NewScaffold(siteID)).RequireError(http.StatusUnprocessableEntity, domain.CodeScaffoldLimitReached)
}
