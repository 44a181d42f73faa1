package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

// startPush sends a push in the background. The returned function waits for its response.
func startPush(client *apitest.Client, path string, body object) (waitForResponse func() apitest.Response) {
	return startRequest(client, http.MethodPost, path, body)
}

func startRequest(client *apitest.Client, method, path string, body object) (waitForResponse func() apitest.Response) {
	content := encodeJSON(client.T, body)
	var response apitest.Response
	var group errgroup.Group
	group.Go(func() (err error) {
		response, err = client.TrySendBytes(method, path, "application/json", content)
		return err
	})
	return func() apitest.Response {
		require.NoError(client.T, group.Wait())
		return response
	}
}

// beginTransaction runs statement in a transaction that stays open.
func beginTransaction(t *testing.T, server *apitest.Server, statement string, arguments ...any) pgx.Tx {
	transaction, err := server.ConnectDatabase(t).Begin(t.Context())
	require.NoError(t, err)
	_, err = transaction.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
	return transaction
}

// stallPush makes the push with clientID wait inside its transaction, after it has taken its version.
func stallPush(client *apitest.Client, clientID any) pgx.Tx {
	return beginTransaction(client.T, client.Server, "INSERT INTO push_receipts VALUES ($1, $2, '')", clientID, client.UserID)
}

func waitForBlockedTransactions(t *testing.T, server *apitest.Server, expectedCount int) {
	server.WaitForRows(t, expectedCount, "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
}

func TestTransactionHeldOpenAcrossAPullIsNotSkipped(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	_, otherScaffoldID := owner.CreateSiteWithScaffold()
	slowCheck, queuedCheck := apitest.NewDailyCheck(scaffoldID), apitest.NewDailyCheck(scaffoldID)
	stall := stallPush(owner, slowCheck["client_id"])
	waitForSlowCheck := startPush(owner, "/inspections", slowCheck)
	waitForBlockedTransactions(t, owner.Server, 1)
	waitForQueuedCheck := startPush(owner, "/inspections", queuedCheck)
	waitForBlockedTransactions(t, owner.Server, 2)
	otherSiteCheckID := owner.Create("/inspections", apitest.NewDailyCheck(otherScaffoldID))

	pageDuringTransaction := owner.Pull("")
	require.NoError(t, stall.Rollback(t.Context()))
	waitForSlowCheck().RequireStatus(http.StatusCreated)
	waitForQueuedCheck().RequireStatus(http.StatusCreated)

	require.Equal(t, []string{otherSiteCheckID}, apitest.ListInspectionIDs(pageDuringTransaction))
	require.Equal(t, []string{slowCheck["client_id"].(string), queuedCheck["client_id"].(string)},
		apitest.ListInspectionIDs(owner.Pull(pageDuringTransaction.Cursor)))
}

func TestPushThatWaitedForARemovalIsRefused(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	foreman := owner.AddMember(siteID, api.RoleForeman)
	removal := beginTransaction(t, owner.Server, `WITH site AS (UPDATE sites SET sync_version = sync_version + 1 WHERE id = $1)
		DELETE FROM site_members WHERE site_id = $1 AND user_id = $2`, siteID, foreman.UserID)
	waitForCheck := startPush(foreman, "/inspections", apitest.NewDailyCheck(scaffoldID))
	waitForBlockedTransactions(t, owner.Server, 1)

	require.NoError(t, removal.Commit(t.Context()))

	waitForCheck().RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestPullsDuringParallelPushesMissNoRow(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	var expectedIDs, pulledIDs []string
	cursor := ""
	for range 20 {
		var pendingPushes []func() apitest.Response
		for range 8 {
			check := apitest.NewDailyCheck(scaffoldID)
			expectedIDs, pendingPushes = append(expectedIDs, check["client_id"].(string)), append(pendingPushes, startPush(owner, "/inspections", check))
		}
		for _, waitForResponse := range pendingPushes {
			waitForResponse().RequireStatus(http.StatusCreated)
			page := owner.Pull(cursor)
			pulledIDs, cursor = append(pulledIDs, apitest.ListInspectionIDs(page)...), page.Cursor
		}
	}

	require.ElementsMatch(t, expectedIDs, pulledIDs)
}

func TestShutdownFinishesARunningPush(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	check := apitest.NewDailyCheck(scaffoldID)
	stall := stallPush(owner, check["client_id"])
	waitForCheck := startPush(owner, "/inspections", check)
	waitForBlockedTransactions(t, owner.Server, 1)

	go owner.Server.Stop()
	require.Eventually(t, func() bool {
		_, err := owner.TrySendBytes(http.MethodGet, "/healthz", "", nil)
		return err != nil
	}, apitest.Timeout, apitest.PollInterval)
	require.NoError(t, stall.Rollback(t.Context()))

	waitForCheck().RequireStatus(http.StatusCreated)
}

func TestDeletionRequestThatWaitedForItsSessionsRevocationIsRefused(t *testing.T) {
	user := apitest.StartServer(t).Register(t, api.RoleForeman)
	revocation := beginTransaction(t, user.Server, "DELETE FROM sessions WHERE user_id = $1", user.UserID)
	waitForRequest := startPush(user, "/deletion-requests", object{})
	waitForBlockedTransactions(t, user.Server, 1)

	require.NoError(t, revocation.Commit(t.Context()))

	waitForRequest().RequireError(http.StatusUnauthorized, domain.CodeUnauthorized)
}

func TestListingInvitationsDoesNotWaitForTheSiteLock(t *testing.T) {
	owner, siteID, _ := startSite(t)
	beginTransaction(t, owner.Server, "UPDATE sites SET sync_version = sync_version + 1 WHERE id = $1", siteID)

	owner.Get("/sites/" + siteID + "/invitations").RequireStatus(http.StatusOK)
}

// The deletion job locks the user's sites and then the user, so the opposite order would deadlock with it.
func TestRenameDoesNotLockTheUserWhileItWaitsForASite(t *testing.T) {
	owner, siteID, _ := startSite(t)
	deletion := beginTransaction(t, owner.Server, "UPDATE sites SET sync_version = sync_version + 1 WHERE id = $1", siteID)
	waitForRename := startRequest(owner, http.MethodPatch, "/profile", apitest.NewPush(object{"name": "Jana Krüger"}))
	waitForBlockedTransactions(t, owner.Server, 1)

	_, err := deletion.Exec(t.Context(), "SELECT FROM users WHERE id = $1 FOR UPDATE NOWAIT", owner.UserID)

	require.NoError(t, deletion.Rollback(t.Context()))
	require.NoError(t, err)
	waitForRename().RequireStatus(http.StatusOK)
}
