package main_test

import (
	"crypto/tls"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"standfest/server/dev/devprocess"
	"standfest/server/internal/apitest"
)

func TestPlainHTTPIsRefused(t *testing.T) {
	release := newDeployment(t, apitest.CreateDatabase(t)).start()

	_, err := http.Get("http://127.0.0.1:" + release.port + "/healthz")

	require.Error(t, err)
	release.server.NewClient(t).Get("/healthz").RequireStatus(http.StatusOK)
}

func TestRenewedCertificateIsServedWithoutDroppingConnections(t *testing.T) {
	release := newDeployment(t, apitest.CreateDatabase(t)).start()
	client := release.server.NewClient(t)
	client.Get("/healthz").RequireStatus(http.StatusOK)

	renewedConfig, err := devprocess.WriteCertificate(release.settings)

	require.NoError(t, err)
	require.Eventually(t, func() bool { return release.canHandshake(renewedConfig) }, apitest.Timeout, apitest.PollInterval)
	// This client trusts only the old certificate, so it succeeds only on the connection from before the renewal.
	client.Get("/healthz").RequireStatus(http.StatusOK)
}

func TestHalfWrittenRenewalKeepsThePreviousCertificate(t *testing.T) {
	const longerThanReloadInterval = 1500 * time.Millisecond
	release := newDeployment(t, apitest.CreateDatabase(t)).start()

	require.NoError(t, os.WriteFile(release.settings["TLS_KEY_FILE"], nil, 0o600))

	require.Never(t, func() bool { return !release.canHandshake(release.tlsConfig) }, longerThanReloadInterval, apitest.PollInterval)
}

func (d *deployment) canHandshake(config *tls.Config) bool {
	connection, err := tls.Dial("tcp", "127.0.0.1:"+d.port, config)
	return err == nil && connection.Close() == nil
}
