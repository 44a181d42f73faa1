package httpapi_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

func encodeJSON(t *testing.T, value any) []byte {
	t.Helper()
	content, err := json.Marshal(value)
	require.NoError(t, err)
	return content
}

// postInParallel sends all bodies at once, and counts the responses by status.
func postInParallel(client *apitest.Client, path, contentType string, bodies [][]byte) map[int]int {
	client.T.Helper()
	responses := make([]apitest.Response, len(bodies))
	var group errgroup.Group
	for index, body := range bodies {
		group.Go(func() (err error) {
			responses[index], err = client.TrySendBytes(http.MethodPost, path, contentType, body)
			return err
		})
	}
	require.NoError(client.T, group.Wait())
	statusCounts := map[int]int{}
	for _, response := range responses {
		statusCounts[response.Status]++
	}
	return statusCounts
}

func TestTwentyIdenticalParallelPushesStoreOneRecord(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)

	for path, body := range map[string]object{
		"/sites":       apitest.NewSite(),
		"/scaffolds":   apitest.NewScaffold(siteID),
		"/inspections": apitest.NewDailyCheck(scaffoldID),
		"/defects":     apitest.NewRedDefect(scaffoldID, uuid.NewString()),
		"/events":      apitest.NewStormReport(siteID, []string{scaffoldID}),
	} {
		statusCounts := postInParallel(owner, path, "application/json", slices.Repeat([][]byte{encodeJSON(t, body)}, 20))
		require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, statusCounts, path)
	}

	page := owner.Pull("")
	require.Equal(t, []int{2, 2, 1, 1, 1}, []int{len(page.Sites), len(page.Scaffolds), len(page.Inspections), len(page.Defects), len(page.Events)})
}

func TestParallelPushesKeepTheirOwnText(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	var bodies [][]byte
	for range 50 {
		clientID := uuid.NewString()
		bodies = append(bodies, encodeJSON(t, apitest.NewDailyCheck(scaffoldID, object{"client_id": clientID, "remarks": clientID})))
	}

	require.Equal(t, map[int]int{http.StatusCreated: 50}, postInParallel(owner, "/inspections", "application/json", bodies))

	for _, inspection := range owner.Pull("").Inspections {
		require.Equal(t, inspection.ID.String(), inspection.Remarks.MustGet())
	}
}

func TestRepeatChangesNothing(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	check := apitest.NewDailyCheck(scaffoldID)
	first := owner.Post("/inspections", check).RequireStatus(http.StatusCreated)
	cursor := owner.Pull("").Cursor

	repeat := owner.WithHeader("X-Device-Time", "2020-01-01T00:00:00Z").Post("/inspections", check).RequireStatus(http.StatusOK)

	require.Equal(t, first.Content, repeat.Content)
	require.Equal(t, cursor, owner.Pull(cursor).Cursor)
}

func TestOtherBodyUnderTheSameClientIDConflicts(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	checkID := owner.Create("/inspections", apitest.NewDailyCheck(scaffoldID))

	owner.Post("/inspections", apitest.NewDailyCheck(scaffoldID, object{"client_id": checkID, "remarks": "Other"})).
		RequireError(http.StatusConflict, domain.CodeClientIDConflict)
}

func TestSameBodyFromAnotherAuthorConflicts(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	check := apitest.NewDailyCheck(scaffoldID)
	owner.Create("/inspections", check)

	owner.AddMember(siteID, api.RoleForeman).Post("/inspections", check).RequireError(http.StatusConflict, domain.CodeClientIDConflict)
}

func TestSameEditOnAnotherRecordConflicts(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	edit := apitest.NewPush(object{"label": "West"})
	owner.Patch("/scaffolds/"+scaffoldID, edit).RequireStatus(http.StatusOK)

	owner.Patch("/scaffolds/"+owner.Create("/scaffolds", apitest.NewScaffold(siteID)), edit).
		RequireError(http.StatusConflict, domain.CodeClientIDConflict)
}

func TestTakenPhotoIDConflictsAndStoresNoDefect(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	photoID := uuid.NewString()
	owner.Create("/defects", apitest.NewRedDefect(scaffoldID, photoID))

	owner.Post("/defects", apitest.NewRedDefect(scaffoldID, photoID)).RequireError(http.StatusConflict, domain.CodeClientIDConflict)

	require.Len(t, owner.Pull("").Defects, 1)
}

func TestLateRepeatOfAnEditKeepsTheNewerEdit(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	olderEdit := apitest.NewPush(object{"label": "Older"})
	owner.Patch("/scaffolds/"+scaffoldID, olderEdit).RequireStatus(http.StatusOK)
	editScaffold(owner, scaffoldID, object{"label": "Newer"})

	owner.Patch("/scaffolds/"+scaffoldID, olderEdit).RequireStatus(http.StatusOK)

	require.Equal(t, "Newer", owner.PullScaffold(scaffoldID).Label)
}

func TestRepeatSucceedsAfterTheAuthorLostTheRole(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	inspector, release := owner.AddMember(siteID, api.RoleQualifiedPerson), apitest.NewRelease(scaffoldID)
	inspector.Create("/inspections", release)
	owner.Server.ExecuteSQL(t, "UPDATE site_members SET role = 'foreman' WHERE user_id = $1", inspector.UserID)

	inspector.Post("/inspections", release).RequireStatus(http.StatusOK)
}

func TestRepeatByAFormerMemberIsNotFound(t *testing.T) {
	creator, site := apitest.StartServer(t).Register(t, api.RoleSiteManager), apitest.NewSite()
	siteID := creator.Create("/sites", site)
	scaffold := apitest.NewScaffold(siteID)
	creator.Create("/scaffolds", scaffold)
	creator.Server.ExecuteSQL(t, "UPDATE sites SET owner_id = $2 WHERE id = $1", siteID, creator.AddMember(siteID, api.RoleForeman).UserID)
	creator.Server.ExecuteSQL(t, "DELETE FROM site_members WHERE user_id = $1", creator.UserID)

	creator.Post("/sites", site).RequireError(http.StatusNotFound, domain.CodeNotFound)
	creator.Post("/scaffolds", scaffold).RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestRefusedPushCanBeRetriedUnderTheSameClientID(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	defectID := owner.Create("/defects", apitest.NewRedDefect(scaffoldID, uuid.NewString()))
	release := apitest.NewRelease(scaffoldID, object{"acknowledged_block_ids": []string{defectID}})
	owner.Post("/inspections", release).RequireStatus(http.StatusConflict)
	closeDefect(owner, defectID)

	owner.Post("/inspections", release).RequireStatus(http.StatusCreated)
}
