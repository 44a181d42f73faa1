package main_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

// startWithMemoryCap limits the writable memory of the process to 320 MiB. Linux enforces that; past it, Go aborts.
func startWithMemoryCap(t *testing.T) (owner *apitest.Client, scaffoldID string) {
	release := newDeployment(t, apitest.CreateDatabase(t))
	release.ulimit = "-d 327680"
	return release.start().registerOwner()
}

// requireStatusInParallel sends 32 copies of a request at once.
func requireStatusInParallel(client *apitest.Client, expectedStatus int, method, path, contentType string, body []byte) {
	client.T.Helper()
	var group errgroup.Group
	for range 32 {
		group.Go(func() error {
			response, err := client.TrySendBytes(method, path, contentType, body)
			if err == nil && response.Status != expectedStatus {
				return fmt.Errorf("status %d, expected %d: %.200s", response.Status, expectedStatus, response.Content)
			}
			return err
		})
	}
	require.NoError(client.T, group.Wait())
}

func TestOversizedJSONIsRefusedUnderAMemoryCap(t *testing.T) {
	owner, _ := startWithMemoryCap(t)

	requireStatusInParallel(owner, http.StatusRequestEntityTooLarge, http.MethodPost, "/sites", "application/json", make([]byte, 12<<20))
}

func TestJSONWithManyInvalidItemsIsRefusedUnderAMemoryCap(t *testing.T) {
	owner, _ := startWithMemoryCap(t)
	body := []byte(`{"answers":[` + strings.Repeat("{},", 80_000) + `{}]}`)

	requireStatusInParallel(owner, http.StatusUnprocessableEntity, http.MethodPost, "/inspections", "application/json", body)
}

func TestOversizedPhotosAreRefusedUnderAMemoryCap(t *testing.T) {
	owner, scaffoldID := startWithMemoryCap(t)
	photoID := uuid.NewString()
	defectID := owner.Create("/defects", apitest.NewRedDefect(scaffoldID, photoID))

	for expectedStatus, content := range map[int][]byte{
		http.StatusRequestEntityTooLarge: apitest.NewPaddedJPEG(12 << 20),
		http.StatusUnprocessableEntity:   apitest.NewJPEGHeader(65000, 65000),
	} {
		contentType, body, err := apitest.EncodePhotoUpload(defectID, photoID, content)
		require.NoError(t, err)
		requireStatusInParallel(owner, expectedStatus, http.MethodPost, "/photos", contentType, body)
	}
}

func TestSmallImageThatClaims40MegapixelsIsDecodedUnderAMemoryCap(t *testing.T) {
	owner, scaffoldID := startWithMemoryCap(t)
	photo := apitest.Decode[api.Photo](uploadPhoto(owner, scaffoldID, apitest.NewJPEGHeader(8000, 5000)).RequireStatus(http.StatusCreated))

	requireStatusInParallel(owner, http.StatusUnprocessableEntity, http.MethodGet, "/photos/"+photo.ObjectKey.MustGet()+"?thumbnail=true", "", nil)
}

// A file size limit makes writes fail part-way, as a full disk does, and needs no mount.
func TestFullPhotoDiskGivesA5xxAndNoPartialFile(t *testing.T) {
	release := newDeployment(t, apitest.CreateDatabase(t))
	release.ulimit = "-f 100"
	owner, scaffoldID := release.start().registerOwner()

	for _, byteCount := range []int{400 << 10, 4 << 20} {
		uploadPhoto(owner, scaffoldID, apitest.NewPaddedJPEG(byteCount)).RequireError(http.StatusInternalServerError, domain.CodeInternalError)
	}

	require.Empty(t, release.listPhotoFiles())
	for _, defect := range owner.Pull("").Defects {
		require.Equal(t, api.PhotoUploadStatePending, defect.Photos[0].UploadState)
	}
}
