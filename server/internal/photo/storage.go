// Package photo keeps JPEG files and their thumbnails in a directory.
package photo

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

const (
	// MaxFileBytes is the size limit of one photo.
	MaxFileBytes = 10 << 20

	directoryMode      = 0o750
	temporaryDirectory = "tmp"
	thumbnailSuffix    = ".thumbnail"
	keyHashLength      = 16
)

var objectKeyPattern = regexp.MustCompile(`^[0-9a-f-]{36}-[0-9a-f]{16}\.jpg$`)

// Storage is safe for concurrent use, also by several processes.
type Storage struct {
	directory    string
	decodeBudget *semaphore.Weighted
}

// File describes a stored photo.
type File struct {
	ObjectKey string
	SHA256    string
}

// OpenStorage creates directory with one subdirectory per first byte of a photo id.
func OpenStorage(directory string) (*Storage, error) {
	subdirectories := []string{temporaryDirectory}
	for firstByte := range 256 {
		subdirectories = append(subdirectories, fmt.Sprintf("%02x", firstByte))
	}
	for _, name := range subdirectories {
		if err := os.MkdirAll(filepath.Join(directory, name), directoryMode); err != nil {
			return nil, fmt.Errorf("create PHOTO_DIRECTORY: %w", err)
		}
	}
	if err := syncDirectory(directory); err != nil {
		return nil, fmt.Errorf("sync PHOTO_DIRECTORY: %w", err)
	}
	return &Storage{directory: directory, decodeBudget: semaphore.NewWeighted(decodeBudgetBytes)}, nil
}

// IsObjectKey reports whether text has the form of a key that Save returns. Only such keys may be passed to Storage.
func IsObjectKey(text string) bool {
	return objectKeyPattern.MatchString(text)
}

// Save checks the image and returns once it is durable. The key includes the content's hash, so that a second upload
// with other bytes cannot replace the first.
func (s *Storage) Save(photoID uuid.UUID, content io.ReadSeeker) (File, error) {
	if _, err := readHeader(content); err != nil {
		return File{}, err
	}
	var file File
	err := s.writeAtomically(func(output io.Writer) (string, error) {
		hash := sha256.New()
		if _, err := io.Copy(io.MultiWriter(output, hash), content); err != nil {
			return "", err
		}
		file.SHA256 = hex.EncodeToString(hash.Sum(nil))
		file.ObjectKey = fmt.Sprintf("%s-%s.jpg", photoID, file.SHA256[:keyHashLength])
		return s.getPath(file.ObjectKey), nil
	})
	if err != nil {
		return File{}, fmt.Errorf("save photo %s: %w", photoID, err)
	}
	return file, nil
}

// Open returns a stored photo. The caller closes it.
func (s *Storage) Open(objectKey string) (*os.File, error) {
	return os.Open(s.getPath(objectKey))
}

// Remove deletes a photo and its thumbnail. A missing file is no error.
func (s *Storage) Remove(objectKey string) error {
	for _, path := range []string{s.getPath(objectKey), s.getPath(objectKey) + thumbnailSuffix} {
		if err := os.Remove(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("remove photo: %w", err)
		}
	}
	return nil
}

// CheckWritable fails when the directory is missing, read-only or full.
func (s *Storage) CheckWritable() error {
	probe, err := s.createTemporaryFile()
	if err != nil {
		return err
	}
	_, err = probe.WriteString("probe")
	return errors.Join(err, probe.Close(), os.Remove(probe.Name()))
}

func (s *Storage) getPath(objectKey string) string {
	return filepath.Join(s.directory, objectKey[:2], objectKey)
}

func (s *Storage) createTemporaryFile() (*os.File, error) {
	return os.CreateTemp(filepath.Join(s.directory, temporaryDirectory), "")
}

// writeAtomically syncs what write wrote and renames it to the path that write returns. A failure leaves no partial file.
func (s *Storage) writeAtomically(write func(io.Writer) (path string, err error)) error {
	temporaryFile, err := s.createTemporaryFile()
	if err != nil {
		return err
	}
	path, err := write(temporaryFile)
	if err = errors.Join(err, temporaryFile.Sync(), temporaryFile.Close()); err == nil {
		err = os.Rename(temporaryFile.Name(), path)
	}
	if err != nil {
		return errors.Join(err, os.Remove(temporaryFile.Name()))
	}
	return syncDirectory(filepath.Dir(path))
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
