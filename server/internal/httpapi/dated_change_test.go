package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/calendar"
)

func listChangeDates(scaffold api.Scaffold) []calendar.Date {
	var dates []calendar.Date
	for _, change := range scaffold.ConfigurationChanges {
		dates = append(dates, change.ChangedOn)
	}
	return dates
}

func TestOfflineEditKeepsThePreviousConfigurationUnderItsOwnDate(t *testing.T) {
	owner, _, scaffoldID := startSite(t)

	editScaffold(owner, scaffoldID, object{"scaffold_class": 4, "load_kn_m2": 3, "edited_on": apitest.GetDate(-3)})

	scaffold := owner.PullScaffold(scaffoldID)
	require.Equal(t, []calendar.Date{apitest.GetDate(-3)}, listChangeDates(scaffold))
	require.Equal(t, 3, scaffold.ConfigurationChanges[0].Previous.ScaffoldClass)
}

func TestEditWithoutADateCountsFromItsArrivalInGermany(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	lateEveningInUTC := time.Now().UTC().Truncate(24 * time.Hour).Add(23*time.Hour + 30*time.Minute)

	scaffold := editScaffold(owner.At(lateEveningInUTC), scaffoldID, object{"width_class": "W09"})

	require.Equal(t, []calendar.Date{calendar.DateOf(lateEveningInUTC.AddDate(0, 0, 1))}, listChangeDates(scaffold))
}

func TestEditsOfOneDayAreOneChange(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	expected := editScaffold(owner, scaffoldID, object{"width_class": "W09", "edited_on": apitest.GetDate(-1)})

	scaffold := editScaffold(owner, scaffoldID, object{"width_class": "W12", "edited_on": apitest.GetDate(-1)})

	require.Len(t, scaffold.ConfigurationChanges, 1)
	require.Equal(t, expected.ConfigurationChanges, scaffold.ConfigurationChanges)
}

func TestEditThatArrivesAfterALaterOneMergesIntoIt(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	editScaffold(owner, scaffoldID, object{"width_class": "W09", "edited_on": apitest.GetDate(-1)})

	scaffold := editScaffold(owner, scaffoldID, object{"width_class": "W12", "edited_on": apitest.GetDate(-3)})

	require.Equal(t, []calendar.Date{apitest.GetDate(-1)}, listChangeDates(scaffold))
}

func TestRepeatedEditAddsNoChange(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	edit := apitest.NewPush(object{"width_class": "W09"})
	owner.Patch("/scaffolds/"+scaffoldID, edit).RequireStatus(http.StatusOK)
	editScaffold(owner, scaffoldID, object{"width_class": "W12"})
	expected := owner.PullScaffold(scaffoldID).ConfigurationChanges

	owner.At(time.Now().AddDate(0, 0, 2)).Patch("/scaffolds/"+scaffoldID, edit).RequireStatus(http.StatusOK)

	require.Equal(t, expected, owner.PullScaffold(scaffoldID).ConfigurationChanges)
}

func TestEditThatKeepsTheConfigurationAddsNoChange(t *testing.T) {
	owner, _, scaffoldID := startSite(t)

	scaffold := editScaffold(owner, scaffoldID, object{"label": "Nordfassade", "scaffold_class": 3, "load_kn_m2": 2})

	require.Empty(t, scaffold.ConfigurationChanges)
}

func TestSiteKeepsTheRulesThatEachEditReplaced(t *testing.T) {
	owner, siteID, _ := startSite(t)

	editSite(owner, siteID, object{"working_weekdays": []int{6}, "edited_on": apitest.GetDate(-4)})
	editSite(owner, siteID, object{"federal_state": "BY", "edited_on": apitest.GetDate(-3)})
	editSite(owner, siteID, object{"archived": true, "edited_on": apitest.GetDate(-2)})
	editSite(owner, siteID, object{"archived": false, "edited_on": apitest.GetDate(-1)})

	changes := owner.Pull("").Sites[0].RuleChanges
	require.Len(t, changes, 4)
	require.Equal(t, []int{1, 2, 3, 4, 5}, changes[0].Previous.WorkingWeekdays)
	require.True(t, changes[1].Previous.FederalState.IsNull())
	require.False(t, changes[2].Previous.Archived)
	require.True(t, changes[3].Previous.Archived)
}

func TestRenamingASiteAddsNoChange(t *testing.T) {
	owner, siteID, _ := startSite(t)

	require.Empty(t, editSite(owner, siteID, object{"name": "Kita"}).RuleChanges)
}
