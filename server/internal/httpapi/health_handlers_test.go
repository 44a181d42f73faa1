package httpapi_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

func TestServerIsReady(t *testing.T) {
	apitest.StartServer(t).NewClient(t).Get("/readyz").RequireStatus(http.StatusOK)
}

func TestServerWithoutItsPhotoDirectoryIsHealthyButNotReady(t *testing.T) {
	client := apitest.StartServer(t).NewClient(t)

	require.NoError(t, os.RemoveAll(client.Server.Options.PhotoDirectory))

	client.Get("/healthz").RequireStatus(http.StatusOK)
	client.Get("/readyz").RequireError(http.StatusServiceUnavailable, domain.CodeUnavailable)
}
