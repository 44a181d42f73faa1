package job_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
)

// restoreOpenRequest returns a user whose deletion request is requestAge old when after-restore runs.
func restoreOpenRequest(t *testing.T, requestAge time.Duration) *apitest.Client {
	t.Helper()
	user := startServer(t).Register(t, api.RoleForeman)
	user.Post("/deletion-requests", nil).RequireStatus(http.StatusCreated)
	require.NoError(t, openMaintenance(t, user.Server, requestAge).Store.ResetAfterRestore(t.Context()))
	return user
}

func TestRestoredRequestIsDueAfterAtLeastSevenDays(t *testing.T) {
	for name, testCase := range map[string]struct{ requestAge, expectedDelay time.Duration }{
		"overdue":           {20 * day, 7 * day},
		"due in two days":   {12 * day, 7 * day},
		"due in eight days": {6 * day, 8 * day},
	} {
		t.Run(name, func(t *testing.T) {
			user := restoreOpenRequest(t, testCase.requestAge)
			dueOffset := testCase.requestAge + testCase.expectedDelay

			require.NoError(t, openMaintenance(t, user.Server, dueOffset-time.Minute).DeleteDueAccounts(t.Context()))
			require.EqualValues(t, 1, user.Server.ExecuteSQL(t, "SELECT FROM users"))

			require.NoError(t, openMaintenance(t, user.Server, dueOffset).DeleteDueAccounts(t.Context()))
			require.Zero(t, user.Server.ExecuteSQL(t, "SELECT FROM users"))
		})
	}
}

func TestRestoredRequestIsMailedWithItsNewDate(t *testing.T) {
	user := restoreOpenRequest(t, 20*day)

	messages := user.Server.TakeMails(t, user.Email)

	var scheduledFor time.Time
	require.NoError(t, user.Server.ConnectDatabase(t).QueryRow(t.Context(), "SELECT scheduled_for FROM deletion_requests").Scan(&scheduledFor))
	require.Len(t, messages, 1)
	require.Contains(t, messages[0].Subject, scheduledFor.UTC().Format("02.01.2006"))
}

func TestRestoreIgnoresACompletedRequest(t *testing.T) {
	user := startServer(t).Register(t, api.RoleForeman)
	deleteAccount(user)

	require.NoError(t, openMaintenance(t, user.Server, 20*day).Store.ResetAfterRestore(t.Context()))

	require.Zero(t, user.Server.ExecuteSQL(t, "SELECT FROM deletion_requests WHERE scheduled_for > now() + interval '15 days'"))
}
