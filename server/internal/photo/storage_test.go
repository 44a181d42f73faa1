package photo_test

import (
	"io/fs"
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/internal/apitest"
)

func TestRemoveDeletesThePhotoAndItsThumbnail(t *testing.T) {
	storage, objectKey := saveImage(t, apitest.NewJPEG(640, 480))
	thumbnail, err := storage.OpenThumbnail(t.Context(), objectKey)
	require.NoError(t, err)
	require.NoError(t, thumbnail.Close())

	require.NoError(t, storage.Remove(objectKey))

	_, err = storage.OpenThumbnail(t.Context(), objectKey)
	require.ErrorIs(t, err, fs.ErrNotExist)
}
