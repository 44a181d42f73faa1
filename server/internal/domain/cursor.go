package domain

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"errors"
	"fmt"
	"maps"
	"math"
	"slices"

	"github.com/google/uuid"
)

const uuidSize = len(uuid.UUID{})

// Cursor says how much of each site a phone has pulled. It grants no access.
type Cursor struct {
	Epoch        uuid.UUID
	SiteVersions map[uuid.UUID]int64
}

// Encode returns the URL-safe base64 of the epoch followed by (site id, unsigned varint version) pairs.
func (c Cursor) Encode() string {
	content := append([]byte{}, c.Epoch[:]...)
	compareIDs := func(left, right uuid.UUID) int { return bytes.Compare(left[:], right[:]) }
	for _, siteID := range slices.SortedFunc(maps.Keys(c.SiteVersions), compareIDs) {
		content = binary.AppendUvarint(append(content, siteID[:]...), uint64(c.SiteVersions[siteID]))
	}
	return base64.RawURLEncoding.EncodeToString(content)
}

// ParseCursor reverses Encode. The empty string is the cursor of a first sync.
func ParseCursor(text string) (Cursor, error) {
	if text == "" {
		return Cursor{}, nil
	}
	content, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil {
		return Cursor{}, fmt.Errorf("decode cursor: %w", err)
	}
	if len(content) < uuidSize {
		return Cursor{}, errors.New("cursor has no epoch")
	}
	cursor := Cursor{Epoch: uuid.UUID(content), SiteVersions: map[uuid.UUID]int64{}}
	for remainder := content[uuidSize:]; len(remainder) > 0; {
		if len(remainder) <= uuidSize {
			return Cursor{}, errors.New("cursor ends inside an entry")
		}
		version, versionSize := binary.Uvarint(remainder[uuidSize:])
		if versionSize <= 0 || version > math.MaxInt64 {
			return Cursor{}, errors.New("cursor has an invalid version")
		}
		cursor.SiteVersions[uuid.UUID(remainder)] = int64(version)
		remainder = remainder[uuidSize+versionSize:]
	}
	return cursor, nil
}
