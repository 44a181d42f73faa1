package main_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

func TestRecordPushedAfterTheBackupReturnsFromThePhone(t *testing.T) {
	release := newDeployment(t, apitest.CreateDatabase(t)).start()
	owner, scaffoldID := release.registerOwner()
	earlierCheck, laterCheck := apitest.NewDailyCheck(scaffoldID), apitest.NewDailyCheck(scaffoldID)
	owner.Create("/inspections", earlierCheck)
	backupFile := filepath.Join(t.TempDir(), "standfest.dump")
	runPostgresProgram(t, "pg_dump", "--format=custom", "--file", backupFile, release.settings["DATABASE_URL"])
	owner.Create("/inspections", laterCheck)
	pageBeforeRestore := owner.Pull("")
	release.stop()

	release.settings["DATABASE_URL"] = apitest.CreateDatabase(t)
	runPostgresProgram(t, "pg_restore", "--no-owner", "--single-transaction", "--dbname", release.settings["DATABASE_URL"], backupFile)
	output, err := release.newCommand("after-restore").CombinedOutput()
	require.NoError(t, err, "%s", output)
	release.start()

	owner.Get("/sync").RequireError(http.StatusUnauthorized, domain.CodeUnauthorized)
	owner.Token = apitest.Decode[api.Session](owner.Post("/auth/login", apitest.Object{"email": owner.Email, "password": apitest.Password})).Token
	pageAfterRestore := owner.Pull(pageBeforeRestore.Cursor)
	require.NotEqual(t, pageBeforeRestore.Epoch, pageAfterRestore.Epoch)
	require.Len(t, pageAfterRestore.Inspections, 1)

	owner.Post("/inspections", earlierCheck).RequireStatus(http.StatusOK)
	owner.Post("/inspections", laterCheck).RequireStatus(http.StatusCreated)
	require.Equal(t, laterCheck["client_id"], owner.Pull(pageAfterRestore.Cursor).Inspections[0].ID.String())
}
