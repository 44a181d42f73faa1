package photo

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"
)

// VisitObjectKeys calls visit once per subdirectory, with the keys of the files written between two instants.
func (s *Storage) VisitObjectKeys(after, before time.Time, visit func(objectKeys []string) error) error {
	for firstByte := range 256 {
		names, err := s.listFiles(fmt.Sprintf("%02x", firstByte), after, before)
		if err != nil {
			return err
		}
		var objectKeys []string
		for _, name := range names {
			if objectKey := strings.TrimSuffix(name, thumbnailSuffix); IsObjectKey(objectKey) {
				objectKeys = append(objectKeys, objectKey)
			}
		}
		if len(objectKeys) == 0 {
			continue
		}
		if err := visit(objectKeys); err != nil {
			return err
		}
	}
	return nil
}

// RemoveTemporaryFiles deletes what a killed process wrote before that instant.
func (s *Storage) RemoveTemporaryFiles(before time.Time) error {
	names, err := s.listFiles(temporaryDirectory, time.Time{}, before)
	for _, name := range names {
		err = errors.Join(err, os.Remove(filepath.Join(s.directory, temporaryDirectory, name)))
	}
	return err
}

func (s *Storage) listFiles(subdirectory string, after, before time.Time) ([]string, error) {
	entries, err := os.ReadDir(filepath.Join(s.directory, subdirectory))
	if err != nil {
		return nil, fmt.Errorf("list photos: %w", err)
	}
	var names []string
	for _, entry := range entries {
		info, err := entry.Info()
		if errors.Is(err, fs.ErrNotExist) {
			continue
		}
		if err != nil {
			return nil, fmt.Errorf("list photos: %w", err)
		}
		if info.ModTime().After(after) && info.ModTime().Before(before) {
			names = append(names, entry.Name())
		}
	}
	return names, nil
}
