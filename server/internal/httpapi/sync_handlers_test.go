package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

// copyCheck stores copyCount copies of a check, each under its own version.
func copyCheck(owner *apitest.Client, siteID, checkID string, copyCount int) {
	owner.Server.ExecuteSQL(owner.T, `WITH site AS (UPDATE sites SET sync_version = sync_version + $3 WHERE id = $1 RETURNING sync_version)
		INSERT INTO inspections SELECT copy.* FROM inspections original, generate_series(1, $3) number, site,
		json_populate_record(original, json_build_object('id', gen_random_uuid(), 'version', site.sync_version - number + 1)) copy
		WHERE original.id = $2`, siteID, checkID, copyCount)
}

func TestPullReturnsOnlyNewerRows(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	cursor := owner.Pull("").Cursor
	checkID := owner.Create("/inspections", apitest.NewDailyCheck(scaffoldID))

	page := owner.Pull(cursor)

	require.Equal(t, []string{checkID}, apitest.ListInspectionIDs(page))
	require.Empty(t, page.Sites)
	require.Empty(t, page.Scaffolds)
}

func TestJoiningAnOldSitePullsItsWholeHistory(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	checkID := owner.Create("/inspections", apitest.NewDailyCheck(scaffoldID))
	newcomer := owner.Server.Register(t, api.RoleForeman)
	ownSiteID, ownScaffoldID := newcomer.CreateSiteWithScaffold()
	copyCheck(newcomer, ownSiteID, newcomer.Create("/inspections", apitest.NewDailyCheck(ownScaffoldID)), 10)
	cursor := newcomer.Pull("").Cursor

	joinSite(owner, siteID, newcomer)

	page := newcomer.Pull(cursor)
	require.Equal(t, siteID, page.Sites[0].ID.String())
	require.Equal(t, scaffoldID, page.Scaffolds[0].ID.String())
	require.Equal(t, []string{checkID}, apitest.ListInspectionIDs(page))
}

func TestRemovedAndReinvitedMemberPullsTheSiteAgain(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	foreman := owner.AddMember(siteID, api.RoleForeman)
	earlierCheckID := foreman.Create("/inspections", apitest.NewDailyCheck(scaffoldID))
	cursor := foreman.Pull("").Cursor
	owner.Send(http.MethodDelete, "/sites/"+siteID+"/members/"+foreman.UserID, nil).RequireStatus(http.StatusNoContent)
	laterCheckID := owner.Create("/inspections", apitest.NewDailyCheck(scaffoldID))

	pageWhileRemoved := foreman.Pull(cursor)
	joinSite(owner, siteID, foreman)

	require.Equal(t, []api.UUID{uuid.MustParse(siteID)}, pageWhileRemoved.RemovedSiteIds)
	require.Empty(t, pageWhileRemoved.Inspections)
	require.Equal(t, []string{earlierCheckID, laterCheckID}, apitest.ListInspectionIDs(foreman.Pull(pageWhileRemoved.Cursor)))
}

func TestCursorGrantsNoAccess(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	cursor := owner.Pull("").Cursor
	owner.Create("/inspections", apitest.NewDailyCheck(scaffoldID))

	page := owner.Server.Register(t, api.RoleSiteManager).Pull(cursor)

	require.Empty(t, page.SiteProgress)
	require.Empty(t, page.Inspections)
}

func TestCursorOfAnotherEpochCountsAsAbsent(t *testing.T) {
	owner, siteID, _ := startSite(t)
	cursor := domain.Cursor{Epoch: uuid.New(), SiteVersions: map[uuid.UUID]int64{uuid.MustParse(siteID): 2, uuid.New(): 1}}

	page := owner.Pull(cursor.Encode())

	require.Len(t, page.Scaffolds, 1)
	require.Empty(t, page.RemovedSiteIds)
}

func TestPagesHoldEachRowOnce(t *testing.T) {
	owner := apitest.StartServer(t).Register(t, api.RoleForeman)
	for _, checkCount := range []int{1300, 400, 500} {
		siteID, scaffoldID := owner.CreateSiteWithScaffold()
		copyCheck(owner, siteID, owner.Create("/inspections", apitest.NewDailyCheck(scaffoldID)), checkCount-1)
	}

	pages := owner.PullAllPages("")

	ids := apitest.ListInspectionIDs(pages...)
	require.Len(t, pages, 3)
	require.Len(t, ids, 2200)
	require.Len(t, slices.Compact(slices.Sorted(slices.Values(ids))), 2200)
}

func TestPageReportsThePartialSiteAndCompletesTheSmallerOne(t *testing.T) {
	owner, largeSiteID, scaffoldID := startSite(t)
	copyCheck(owner, largeSiteID, owner.Create("/inspections", apitest.NewDailyCheck(scaffoldID)), 1100)
	smallSiteID, _ := owner.CreateSiteWithScaffold()

	page := owner.Pull("")

	require.True(t, page.HasMore)
	require.Len(t, page.Sites, 2)
	require.Equal(t, []api.SiteProgress{
		{SiteID: uuid.MustParse(smallSiteID), PulledVersion: 2, CurrentVersion: 2},
		{SiteID: uuid.MustParse(largeSiteID), PulledVersion: 1000, CurrentVersion: 1103},
	}, page.SiteProgress)
}

func TestPageEndsAtAVersionBoundary(t *testing.T) {
	owner, siteID, _ := startSite(t)
	owner.Create("/events", apitest.NewStormReport(siteID, fillSite(owner, siteID, 600)))

	page := owner.Pull("")

	require.Len(t, page.Events, 600)
	require.Len(t, page.Scaffolds, 600)
}

func TestPullIsCompressed(t *testing.T) {
	owner, _, _ := startSite(t)
	request, err := http.NewRequest(http.MethodGet, owner.Server.URL+"/sync", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+owner.Token)

	response, err := owner.Server.HTTPClient.Do(request)

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.True(t, response.Uncompressed, "net/http decompressed the body")
}

// joinSite invites member, who enters the mailed code unless their address is already verified.
func joinSite(owner *apitest.Client, siteID string, member *apitest.Client) {
	result := apitest.Decode[api.InvitationResult](inviteAddress(owner, siteID, member.Email).RequireStatus(http.StatusCreated))
	if !result.Joined {
		acceptInvitation(member, owner.Server.TakeCode(owner.T, member.Email)).RequireStatus(http.StatusOK)
	}
}
