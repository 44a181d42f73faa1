package httpapi_test

import (
	"bufio"
	"bytes"
	"crypto/sha256"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"net"
	"net/http"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

type declaredPhoto struct {
	author                    *apitest.Client
	siteID, defectID, photoID string
}

func declarePhoto(t *testing.T) declaredPhoto {
	t.Helper()
	owner, siteID, scaffoldID := startSite(t)
	photoID := uuid.NewString()
	return declaredPhoto{owner, siteID, owner.Create("/defects", apitest.NewRedDefect(scaffoldID, photoID)), photoID}
}

func (p declaredPhoto) upload(content []byte) apitest.Response {
	p.author.T.Helper()
	return p.author.UploadPhoto(p.defectID, p.photoID, content)
}

// uploadAndGetPath returns the path that downloads the photo.
func (p declaredPhoto) uploadAndGetPath(content []byte) string {
	p.author.T.Helper()
	return "/photos/" + apitest.Decode[api.Photo](p.upload(content).RequireStatus(http.StatusCreated)).ObjectKey.MustGet()
}

func (p declaredPhoto) listFiles() []string {
	paths, err := filepath.Glob(filepath.Join(p.author.Server.Options.PhotoDirectory, "*", "*"))
	require.NoError(p.author.T, err)
	return paths
}

func TestUploadReachesOtherMembersWithItsHash(t *testing.T) {
	photo, content := declarePhoto(t), apitest.NewJPEG(640, 480)
	foreman := photo.author.AddMember(photo.siteID, api.RoleForeman)
	cursor := foreman.Pull("").Cursor

	path := photo.uploadAndGetPath(content)

	pulled := foreman.Pull(cursor).Defects[0].Photos[0]
	require.Equal(t, api.PhotoUploadStateUploaded, pulled.UploadState)
	require.Equal(t, fmt.Sprintf("%x", sha256.Sum256(content)), pulled.Sha256.MustGet())
	require.Equal(t, content, foreman.Get(path).RequireStatus(http.StatusOK).Content)
}

func TestThumbnailHasAtMost320Pixels(t *testing.T) {
	for size, expected := range map[image.Point]image.Point{{1920, 1440}: {320, 240}, {4, 3000}: {1, 320}, {100, 50}: {100, 50}} {
		photo := declarePhoto(t)
		path := photo.uploadAndGetPath(apitest.NewJPEG(size.X, size.Y))

		thumbnail, err := jpeg.Decode(bytes.NewReader(photo.author.Get(path + "?thumbnail=true").RequireStatus(http.StatusOK).Content))

		require.NoError(t, err)
		require.Equal(t, expected, thumbnail.Bounds().Size())
	}
}

func TestParallelIdenticalUploadsStoreOneFile(t *testing.T) {
	photo := declarePhoto(t)
	contentType, body, err := apitest.EncodePhotoUpload(photo.defectID, photo.photoID, apitest.NewJPEG(640, 480))
	require.NoError(t, err)

	statusCounts := postInParallel(photo.author, "/photos", contentType, slices.Repeat([][]byte{body}, 20))

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, statusCounts)
	require.Len(t, photo.listFiles(), 1)
}

func TestUploadWithOtherBytesKeepsTheFirstPhoto(t *testing.T) {
	photo, content := declarePhoto(t), apitest.NewJPEG(640, 480)
	path := photo.uploadAndGetPath(content)

	photo.upload(apitest.NewJPEG(320, 240)).RequireError(http.StatusConflict, domain.CodeClientIDConflict)

	require.Equal(t, content, photo.author.Get(path).Content)
	require.Len(t, photo.listFiles(), 1)
}

func TestUploadOfAnUndeclaredPhotoIsNotFound(t *testing.T) {
	photo := declarePhoto(t)

	photo.author.UploadPhoto(photo.defectID, uuid.NewString(), apitest.NewJPEG(8, 8)).RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestOnlyTheAuthorUploadsAPhoto(t *testing.T) {
	photo := declarePhoto(t)

	photo.author.AddMember(photo.siteID, api.RoleSiteManager).UploadPhoto(photo.defectID, photo.photoID, apitest.NewJPEG(8, 8)).
		RequireError(http.StatusForbidden, domain.CodeForbidden)
}

func TestUploadRefusesBadContentAndStoresNothing(t *testing.T) {
	photo := declarePhoto(t)
	cases := map[string]struct {
		content []byte
		status  int
		code    domain.ErrorCode
	}{
		"empty file":      {nil, http.StatusUnprocessableEntity, domain.CodeInvalidImage},
		"HEIC":            {[]byte("\x00\x00\x00\x18ftypheic"), http.StatusUnprocessableEntity, domain.CodeInvalidImage},
		"huge dimensions": {apitest.NewJPEGHeader(65000, 65000), http.StatusUnprocessableEntity, domain.CodeImageTooLarge},
		"one byte over":   {apitest.NewPaddedJPEG(10<<20 + 1), http.StatusRequestEntityTooLarge, domain.CodePayloadTooLarge},
		"far over":        {apitest.NewPaddedJPEG(30 << 20), http.StatusRequestEntityTooLarge, domain.CodePayloadTooLarge},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			photo.author.On(t, photo.author.Server).UploadPhoto(photo.defectID, photo.photoID, testCase.content).
				RequireError(testCase.status, testCase.code)
		})
	}
	require.Empty(t, photo.listFiles())
	require.Equal(t, api.PhotoUploadStatePending, photo.author.Pull("").Defects[0].Photos[0].UploadState)
}

func TestUploadAcceptsExactly10MB(t *testing.T) {
	declarePhoto(t).upload(apitest.NewPaddedJPEG(10 << 20)).RequireStatus(http.StatusCreated)
}

func TestUploadRefusesJSON(t *testing.T) {
	photo := declarePhoto(t)

	photo.author.Post("/photos", object{"client_id": photo.photoID}).RequireError(http.StatusBadRequest, domain.CodeMalformedRequest)
}

func TestPhotoIsNotFoundForANonMember(t *testing.T) {
	photo := declarePhoto(t)
	path := photo.uploadAndGetPath(apitest.NewJPEG(8, 8))

	photo.author.Server.Register(t, api.RoleSiteManager).Get(path).RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestMalformedObjectKeyIsNotFound(t *testing.T) {
	photo := declarePhoto(t)

	for _, key := range []string{"x", "%00", "%FF", "..%5Ctmp"} {
		photo.author.Get("/photos/"+key).RequireError(http.StatusNotFound, domain.CodeNotFound)
	}
}

func TestInterruptedUploadGetsARetryableAnswer(t *testing.T) {
	photo := declarePhoto(t)
	for _, byteCount := range []int{400 << 10, 4 << 20} {
		contentType, body, err := apitest.EncodePhotoUpload(photo.defectID, photo.photoID, apitest.NewPaddedJPEG(byteCount))
		require.NoError(t, err)
		connection, err := net.Dial("tcp", strings.TrimPrefix(photo.author.Server.URL, "http://"))
		require.NoError(t, err)

		_, err = fmt.Fprintf(connection, "POST /photos HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n%s",
			photo.author.Token, contentType, len(body), body[:len(body)/2])
		require.NoError(t, errors.Join(err, connection.(*net.TCPConn).CloseWrite()))

		response, err := http.ReadResponse(bufio.NewReader(connection), nil)
		require.NoError(t, errors.Join(err, connection.Close()))
		require.Equal(t, http.StatusRequestTimeout, response.StatusCode)
	}
	require.Empty(t, photo.listFiles())
}
