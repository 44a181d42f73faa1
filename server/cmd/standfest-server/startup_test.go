package main_test

import (
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"standfest/server/dev/devprocess"
	"standfest/server/internal/apitest"
)

// unreachableDatabaseURL names a socket directory that does not exist.
const unreachableDatabaseURL = "postgres://standfest:database-password@/standfest?host=/nonexistent"

func requireStartupError(t *testing.T, release *deployment, variable string) string {
	t.Helper()
	output, err := release.newCommand().CombinedOutput()
	require.Error(t, err)
	require.Contains(t, string(output), variable)
	return string(output)
}

func TestMissingSettingIsNamed(t *testing.T) {
	for _, variable := range []string{"DATABASE_URL", "TLS_CERTIFICATE_FILE", "TLS_KEY_FILE", "TOKEN_SECRET", "PHOTO_DIRECTORY", "PUBLIC_URL", "SMTP_HOST", "SMTP_FROM"} {
		t.Run(variable, func(t *testing.T) {
			release := newDeployment(t, unreachableDatabaseURL)
			delete(release.settings, variable)

			requireStartupError(t, release, variable)
		})
	}
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for variable, value := range map[string]string{
		"DATABASE_URL":             "postgres://%",
		"DATABASE_MAX_CONNECTIONS": "many",
		"LOG_LEVEL":                "loud",
		"TOKEN_SECRET":             "short",
		"TLS_KEY_FILE":             os.DevNull,
		"PHOTO_DIRECTORY":          os.DevNull,
	} {
		t.Run(variable, func(t *testing.T) {
			release := newDeployment(t, unreachableDatabaseURL)
			release.settings[variable] = value

			requireStartupError(t, release, variable)
		})
	}
}

func TestUnreachableDatabaseIsReportedWithoutItsPassword(t *testing.T) {
	require.NotContains(t, requireStartupError(t, newDeployment(t, unreachableDatabaseURL), "DATABASE_URL"), "database-password")
}

func TestReleaseLinksNoDevelopmentCode(t *testing.T) {
	output, err := exec.Command("go", "list", "-deps", devprocess.ReleasePackage).Output()

	require.NoError(t, err)
	require.Contains(t, string(output), "standfest/server/internal/httpapi")
	require.NotContains(t, string(output), devprocess.DevPackage)
	require.NotContains(t, string(output), "apitest")
}

func TestReleaseIgnoresSimulatedTime(t *testing.T) {
	owner, _ := newDeployment(t, apitest.CreateDatabase(t)).start().registerOwner()

	require.WithinDuration(t, time.Now(), owner.At(time.Now().AddDate(0, 0, 30)).Pull("").ServerTime, time.Minute)
}
