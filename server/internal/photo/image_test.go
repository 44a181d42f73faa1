package photo_test

import (
	"bytes"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
	"standfest/server/internal/photo"
)

func saveImage(t *testing.T, content []byte) (*photo.Storage, string) {
	t.Helper()
	storage, err := photo.OpenStorage(t.TempDir())
	require.NoError(t, err)
	file, err := storage.Save(uuid.New(), bytes.NewReader(content))
	require.NoError(t, err)
	return storage, file.ObjectKey
}

func requireThumbnailError(t *testing.T, content []byte, expectedCode domain.ErrorCode) {
	t.Helper()
	storage, objectKey := saveImage(t, content)
	_, err := storage.OpenThumbnail(t.Context(), objectKey)
	var refusal *domain.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, expectedCode, refusal.Code)
}

func TestLargeProgressiveImageIsStoredButNotDecoded(t *testing.T) {
	progressive := bytes.Replace(apitest.NewJPEGHeader(8000, 5000), []byte{0xff, 0xc0}, []byte{0xff, 0xc2}, 1)

	requireThumbnailError(t, progressive, domain.CodeImageTooLarge)
}

func TestTruncatedImageHasNoThumbnail(t *testing.T) {
	requireThumbnailError(t, apitest.NewJPEG(640, 480)[:1000], domain.CodeInvalidImage)
}
