package job_test

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/application"
	"standfest/server/internal/job"
	"standfest/server/internal/photo"
	"standfest/server/internal/store"
)

const day = 24 * time.Hour

// startServer gives the test a database of its own, since a job works on all rows.
func startServer(t *testing.T, configure ...func(*application.Options)) *apitest.Server {
	t.Helper()
	databaseURL := apitest.CreateDatabase(t)
	return apitest.StartServer(t, append(configure, func(options *application.Options) { options.DatabaseURL = databaseURL })...)
}

// openMaintenance returns the jobs of a further instance whose clock is ahead by clockOffset.
func openMaintenance(t *testing.T, server *apitest.Server, clockOffset time.Duration) job.Maintenance {
	t.Helper()
	clock := func(context.Context) time.Time { return time.Now().Add(clockOffset) }
	database, err := store.Open(t.Context(), server.Options.DatabaseURL, 2, clock)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	photos, err := photo.OpenStorage(server.Options.PhotoDirectory)
	require.NoError(t, err)
	return job.Maintenance{Store: database, Photos: photos, Clock: clock}
}

func deleteAccount(user *apitest.Client) {
	user.T.Helper()
	user.Post("/deletion-requests", nil).RequireStatus(http.StatusCreated)
	require.NoError(user.T, openMaintenance(user.T, user.Server, 14*day).DeleteDueAccounts(user.T.Context()))
}

func uploadDefectPhoto(user *apitest.Client, scaffoldID string) (defectID, objectKey string) {
	user.T.Helper()
	photoID := uuid.NewString()
	defectID = user.Create("/defects", apitest.NewRedDefect(scaffoldID, photoID))
	objectKey = apitest.Decode[api.Photo](user.UploadPhoto(defectID, photoID, apitest.NewJPEG(8, 8))).ObjectKey.MustGet()
	user.Get("/photos/" + objectKey + "?thumbnail=true").RequireStatus(http.StatusOK)
	return defectID, objectKey
}

func listPhotoFiles(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(server.Options.PhotoDirectory, "*", "*"))
	require.NoError(t, err)
	return paths
}

// listTablesContaining searches the text of every row of every table.
func listTablesContaining(t *testing.T, server *apitest.Server, text string) (matchingTables []string) {
	t.Helper()
	rows, err := server.ConnectDatabase(t).Query(t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
	require.NoError(t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	for _, table := range tables {
		if server.ExecuteSQL(t, fmt.Sprintf("SELECT FROM %s record WHERE strpos(record::text, $1) > 0", table), text) > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

// createInspectorWithRecords returns a site's owner, and a member with records of every kind there and on an own site.
func createInspectorWithRecords(t *testing.T) (owner, inspector *apitest.Client) {
	t.Helper()
	owner = startServer(t).Register(t, api.RoleSiteManager)
	siteID, scaffoldID := owner.CreateSiteWithScaffold()
	inspector = owner.AddMember(siteID, api.RoleQualifiedPerson)
	inspector.Create("/inspections", apitest.NewRelease(scaffoldID, apitest.Object{"signature_name": "Jana Krüger", "lat": 50.9375, "lng": 6.9603}))
	inspector.Create("/events", apitest.NewStormReport(siteID, []string{scaffoldID}))
	defectID, _ := uploadDefectPhoto(inspector, scaffoldID)
	inspector.Post("/defects/"+defectID+"/closing", apitest.NewClosing()).RequireStatus(http.StatusOK)

	_, ownScaffoldID := inspector.CreateSiteWithScaffold()
	inspector.Create("/inspections", apitest.NewRelease(ownScaffoldID))
	uploadDefectPhoto(inspector, ownScaffoldID)
	inspector.Post("/auth/magic", apitest.Object{"email": inspector.Email})
	owner.Post("/sites/"+owner.Create("/sites", apitest.NewSite())+"/members", apitest.Object{"email": inspector.Email, "role": "foreman"})
	return owner, inspector
}

func TestDeletionLeavesNoAddressIDCoordinatesOrPhoto(t *testing.T) {
	owner, inspector := createInspectorWithRecords(t)
	personalData := []string{inspector.Email, inspector.UserID, "50.9375", ".jpg"}
	for _, text := range personalData {
		require.NotEmpty(t, listTablesContaining(t, owner.Server, text), text)
	}

	deleteAccount(inspector)

	for _, text := range personalData {
		require.Empty(t, listTablesContaining(t, owner.Server, text), text)
	}
	require.Empty(t, listPhotoFiles(t, owner.Server))
}

func TestDeletionKeepsTheSignerAndSendsPhonesTheTombstone(t *testing.T) {
	owner, inspector := createInspectorWithRecords(t)
	cursor := owner.Pull("").Cursor

	deleteAccount(inspector)

	page := owner.Pull(cursor)
	require.Equal(t, "Jana Krüger", page.Inspections[0].SignatureName.MustGet())
	require.Equal(t, api.PhotoUploadStateDeleted, page.Defects[0].Photos[0].UploadState)
}

func TestDeletionKeepsOtherMembersPhotos(t *testing.T) {
	owner := startServer(t).Register(t, api.RoleSiteManager)
	siteID, scaffoldID := owner.CreateSiteWithScaffold()
	member := owner.AddMember(siteID, api.RoleForeman)
	_, objectKey := uploadDefectPhoto(member, scaffoldID)

	deleteAccount(owner)

	member.Get("/photos/" + objectKey).RequireStatus(http.StatusOK)
}

func TestOwnedSitePassesToTheLongestStandingSiteManager(t *testing.T) {
	owner := startServer(t).Register(t, api.RoleSiteManager)
	siteID := owner.Create("/sites", apitest.NewSite())
	owner.AddMember(siteID, api.RoleForeman)
	successor := owner.AddMember(siteID, api.RoleSiteManager)
	owner.AddMember(siteID, api.RoleSiteManager)

	deleteAccount(owner)

	require.Equal(t, successor.UserID, successor.Pull("").Sites[0].OwnerID.String())
}

func TestDeletedAccountIsReportedWithoutAToken(t *testing.T) {
	user := startServer(t).Register(t, api.RoleForeman)

	deleteAccount(user)

	response := user.Server.NewClient(t).Get("/accounts/" + user.UserID + "/status").RequireStatus(http.StatusOK)
	require.True(t, apitest.Decode[api.AccountStatus](response).Deleted)
}

func TestAccountWorksUntilTheFourteenthDay(t *testing.T) {
	user := startServer(t).Register(t, api.RoleForeman)
	user.Post("/deletion-requests", nil)

	require.NoError(t, openMaintenance(t, user.Server, 14*day-time.Minute).DeleteDueAccounts(t.Context()))

	require.Equal(t, api.DeletionRequestStatusOpen, user.Pull("").Profile.DeletionRequest.Status)
}

func TestWithdrawnRequestDeletesNothing(t *testing.T) {
	user := startServer(t).Register(t, api.RoleForeman)
	user.Post("/deletion-requests", nil)
	user.Send(http.MethodDelete, "/deletion-requests", nil)

	require.NoError(t, openMaintenance(t, user.Server, 15*day).DeleteDueAccounts(t.Context()))

	user.Get("/profile").RequireStatus(http.StatusOK)
}

func TestCleanupDeletesAnExpiredCodeAndKeepsALiveSession(t *testing.T) {
	user := startServer(t).Register(t, api.RoleForeman)
	user.Post("/auth/magic", apitest.Object{"email": user.Email})

	require.NoError(t, openMaintenance(t, user.Server, time.Hour).Store.DeleteExpiredRows(t.Context()))

	require.Zero(t, user.Server.ExecuteSQL(t, "SELECT FROM sign_in_codes"))
	user.Get("/profile").RequireStatus(http.StatusOK)
}

func TestOrphanedFileIsRemovedOnlyWhenItIsADayOldAndNewerThanTheDatabase(t *testing.T) {
	for name, testCase := range map[string]struct {
		fileTimeOffset, clockOffset time.Duration
		expectedOrphanCount         int
	}{
		"a day old":               {time.Minute, 2 * day, 0},
		"just written":            {time.Minute, time.Hour, 1},
		"older than the database": {-day, 2 * day, 1},
	} {
		t.Run(name, func(t *testing.T) {
			owner := startServer(t).Register(t, api.RoleForeman)
			_, scaffoldID := owner.CreateSiteWithScaffold()
			uploadDefectPhoto(owner, scaffoldID)
			knownFileCount := len(listPhotoFiles(t, owner.Server))
			maintenance := openMaintenance(t, owner.Server, testCase.clockOffset)
			_, err := maintenance.Photos.Save(uuid.New(), bytes.NewReader(apitest.NewJPEG(8, 8)))
			require.NoError(t, err)
			for _, path := range listPhotoFiles(t, owner.Server) {
				require.NoError(t, os.Chtimes(path, time.Time{}, time.Now().Add(testCase.fileTimeOffset)))
			}

			require.NoError(t, maintenance.RemoveOrphanedFiles(t.Context()))

			require.Len(t, listPhotoFiles(t, owner.Server), knownFileCount+testCase.expectedOrphanCount)
		})
	}
}

func TestSecondInstanceSkipsARunningJob(t *testing.T) {
	server := startServer(t)
	first, second := openMaintenance(t, server, 0), openMaintenance(t, server, 0)
	runCount := 0

	err := first.Store.RunExclusively(t.Context(), "job", func(ctx context.Context) error {
		runCount++
		return second.Store.RunExclusively(ctx, "job", func(context.Context) error {
			runCount++
			return nil
		})
	})

	require.NoError(t, err)
	require.Equal(t, 1, runCount)
}
