package domain_test

import (
	"math"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/internal/domain"
)

func newCursor(siteCount int, version int64) domain.Cursor {
	cursor := domain.Cursor{Epoch: uuid.New(), SiteVersions: map[uuid.UUID]int64{}}
	for range siteCount {
		cursor.SiteVersions[uuid.New()] = version
	}
	return cursor
}

func TestCursorSurvivesEncoding(t *testing.T) {
	expected := newCursor(3, 1_000_000)

	parsed, err := domain.ParseCursor(expected.Encode())

	require.NoError(t, err)
	require.Equal(t, expected, parsed)
}

func TestLargestCursorFitsTheContractLimit(t *testing.T) {
	require.LessOrEqual(t, len(newCursor(domain.MaxSitesPerUser, math.MaxInt64).Encode()), 24000)
}

func FuzzParseCursor(f *testing.F) {
	for _, seed := range []string{"", "!", "AAAA", newCursor(0, 0).Encode(), newCursor(2, math.MaxInt64).Encode(), newCursor(1, -1).Encode()} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		cursor, err := domain.ParseCursor(text)
		if err != nil || text == "" {
			return
		}
		for _, version := range cursor.SiteVersions {
			require.GreaterOrEqual(t, version, int64(0))
		}
		reparsed, err := domain.ParseCursor(cursor.Encode())
		require.NoError(t, err)
		require.Equal(t, cursor, reparsed)
	})
}
