package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

func newTemplateItems(itemCount int) []object {
	items := make([]object, itemCount)
	for index := range items {
		items[index] = object{"key": fmt.Sprintf("question_%d", index), "text": nil}
	}
	return items
}

func editSite(client *apitest.Client, siteID string, changes object) api.Site {
	client.T.Helper()
	return apitest.Decode[api.Site](client.Patch("/sites/"+siteID, apitest.NewPush(changes)).RequireStatus(http.StatusOK))
}

func TestCreatorOwnsTheSiteWithTheirProfileRole(t *testing.T) {
	creator := apitest.StartServer(t).Register(t, api.RoleForeman)

	site := apitest.Decode[api.Site](creator.Post("/sites", apitest.NewSite()).RequireStatus(http.StatusCreated))

	require.Equal(t, creator.UserID, site.OwnerID.String())
	require.Equal(t, []api.SiteMember{
		{UserID: site.OwnerID, Name: "Jörg Weiß", Company: "Weiß Bau GmbH", Role: api.RoleForeman, JoinedAt: site.CreatedAt},
	}, site.Members)
}

func TestNewSiteWorksMondayToFriday(t *testing.T) {
	owner, _, _ := startSite(t)

	require.Equal(t, []int{1, 2, 3, 4, 5}, owner.Pull("").Sites[0].WorkingWeekdays)
}

func TestEditSiteChangesOnlyTheGivenFields(t *testing.T) {
	owner, siteID, _ := startSite(t)
	expected := editSite(owner, siteID, object{"address": "Schulstraße 1", "lat": 52.5, "lng": 13.4, "federal_state": "BE"})
	expected.Address.SetNull()
	expected.Lat.Set(0)
	expected.WorkingWeekdays = []int{6, 7}

	require.Equal(t, expected, editSite(owner, siteID, object{"address": nil, "lat": 0, "working_weekdays": []int{6, 7}}))
}

func TestArchivedSiteCanBeRestored(t *testing.T) {
	owner, siteID, _ := startSite(t)
	require.True(t, editSite(owner, siteID, object{"archived": true}).Archived)

	require.False(t, editSite(owner, siteID, object{"archived": false}).Archived)
}

func TestOnlyTheOwnerArchives(t *testing.T) {
	owner, siteID, _ := startSite(t)

	owner.AddMember(siteID, api.RoleSiteManager).Patch("/sites/"+siteID, apitest.NewPush(object{"archived": true})).
		RequireError(http.StatusForbidden, domain.CodeForbidden)
}

func TestArchivedSiteAcceptsLateRecords(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	editSite(owner, siteID, object{"archived": true})

	owner.Post("/inspections", apitest.NewDailyCheck(scaffoldID)).RequireStatus(http.StatusCreated)
}

func TestDailyTemplateIsReplacedAndReset(t *testing.T) {
	owner, siteID, _ := startSite(t)
	editSite(owner, siteID, object{"daily_template": newTemplateItems(8)})

	require.Len(t, editSite(owner, siteID, object{"daily_template": newTemplateItems(12)}).DailyTemplate.MustGet(), 12)
	require.True(t, editSite(owner, siteID, object{"daily_template": nil}).DailyTemplate.IsNull())
}

func TestDailyTemplateRefusesADuplicateKey(t *testing.T) {
	owner, siteID, _ := startSite(t)
	items := newTemplateItems(8)
	items[5]["key"] = items[0]["key"]

	owner.Patch("/sites/"+siteID, apitest.NewPush(object{"daily_template": items})).RequireFieldError("daily_template.5.key", domain.FieldInvalid)
}

func TestUserHasAtMost500SitesAndCanPullThem(t *testing.T) {
	owner := apitest.StartServer(t).Register(t, api.RoleSiteManager)
	owner.Server.ExecuteSQL(t, `WITH site AS (
		INSERT INTO sites (id, name, working_weekdays, owner_id, created_at, sync_version, version)
		SELECT gen_random_uuid(), 'Site', '[1]', $1, now(), 1e15, 1 FROM generate_series(1, 499) RETURNING id)
		INSERT INTO site_members SELECT id, $1, 'site_manager', now() FROM site`, owner.UserID)
	owner.Create("/sites", apitest.NewSite())

	owner.Post("/sites", apitest.NewSite()).RequireError(http.StatusUnprocessableEntity, domain.CodeSiteLimitReached)
	firstPage := owner.Pull("")
	require.Len(t, firstPage.Sites, 500)
	require.Empty(t, owner.Pull(firstPage.Cursor).SiteProgress)
}
