package main_test

import (
	"crypto/tls"
	"errors"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/dev/devprocess"
	"standfest/server/internal/apitest"
)

var binaryPath string

// TestMain builds the release binary. The tests of this package run it as an operator would, outside the checkout.
func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "standfest-release-")
	if err == nil {
		if binaryPath, err = devprocess.Build(devprocess.ReleasePackage, directory); err == nil {
			m.Run()
		}
	}
	if err := errors.Join(err, os.RemoveAll(directory)); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// deployment is one installation: its settings, files and database outlive a process.
type deployment struct {
	t         *testing.T
	port      string
	settings  map[string]string
	tlsConfig *tls.Config
	server    *apitest.Server
	process   *devprocess.Process
	// ulimit holds the options of the shell's ulimit for the process.
	ulimit string
}

func newDeployment(t *testing.T, databaseURL string) *deployment {
	t.Helper()
	port, err := devprocess.FindFreePort()
	require.NoError(t, err)
	settings := devprocess.NewReleaseSettings(t.TempDir(), databaseURL, apitest.TokenSecret, port)
	settings["DATABASE_MAX_CONNECTIONS"] = "6"
	tlsConfig, err := devprocess.WriteCertificate(settings)
	require.NoError(t, err)
	return &deployment{t: t, port: port, settings: settings, tlsConfig: tlsConfig, ulimit: "-c 0", server: &apitest.Server{
		URL:        "https://127.0.0.1:" + port,
		HTTPClient: &http.Client{Transport: &http.Transport{TLSClientConfig: tlsConfig}, Timeout: apitest.Timeout},
	}}
}

func (d *deployment) newCommand(arguments ...string) *exec.Cmd {
	command := exec.Command("/bin/sh", append([]string{"-c", "ulimit " + d.ulimit + ` && exec "$0" "$@"`, binaryPath}, arguments...)...)
	command.Dir, command.Env = filepath.Dir(binaryPath), devprocess.FormatEnvironment(d.settings)
	return command
}

func (d *deployment) start() *deployment {
	d.t.Helper()
	d.server.HTTPClient.CloseIdleConnections()
	process, err := devprocess.Start(d.newCommand(), d.port)
	require.NoError(d.t, err)
	d.process = process
	d.t.Cleanup(func() {
		if d.process == process {
			d.stop()
		}
	})
	return d
}

// stop requires a graceful shutdown, and so also that the process has not crashed.
func (d *deployment) stop() {
	d.server.HTTPClient.CloseIdleConnections()
	require.NoError(d.t, d.process.Stop(syscall.SIGTERM))
	d.process = nil
}

func (d *deployment) registerOwner() (owner *apitest.Client, scaffoldID string) {
	owner = d.server.Register(d.t, api.RoleQualifiedPerson)
	_, scaffoldID = owner.CreateSiteWithScaffold()
	return owner, scaffoldID
}

func (d *deployment) listPhotoFiles() []string {
	paths, err := filepath.Glob(filepath.Join(d.settings["PHOTO_DIRECTORY"], "*", "*"))
	require.NoError(d.t, err)
	return paths
}

// uploadPhoto declares a photo on a new defect, and sends content for it.
func uploadPhoto(owner *apitest.Client, scaffoldID string, content []byte) apitest.Response {
	owner.T.Helper()
	photoID := uuid.NewString()
	return owner.UploadPhoto(owner.Create("/defects", apitest.NewRedDefect(scaffoldID, photoID)), photoID, content)
}

func runPostgresProgram(t *testing.T, name string, arguments ...string) {
	t.Helper()
	output, err := newPostgresCommand(t, name, arguments...).CombinedOutput()
	require.NoError(t, err, "%s: %s", name, output)
}

func newPostgresCommand(t *testing.T, name string, arguments ...string) *exec.Cmd {
	t.Helper()
	path, err := devprocess.FindPostgresProgram(name)
	require.NoError(t, err)
	return exec.Command(path, arguments...)
}
