package photo_test

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"standfest/server/internal/apitest"
	"standfest/server/internal/photo"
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

func TestOpenStorageRemovesOnlyOldTemporaryFiles(t *testing.T) {
	directory := t.TempDir()
	abandonedPath, activePath := filepath.Join(directory, "tmp", "abandoned"), filepath.Join(directory, "tmp", "active")
	require.NoError(t, errors.Join(
		os.Mkdir(filepath.Dir(activePath), 0o700), os.WriteFile(activePath, nil, 0o600), os.WriteFile(abandonedPath, nil, 0o600),
		os.Chtimes(abandonedPath, time.Time{}, time.Now().Add(-2*time.Hour)),
	))

	_, err := photo.OpenStorage(directory)

	require.NoError(t, err)
	require.NoFileExists(t, abandonedPath)
	require.FileExists(t, activePath)
}
