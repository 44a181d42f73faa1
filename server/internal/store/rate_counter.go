package store

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"gorm.io/gorm"
)

const countRequestQuery = `
INSERT INTO rate_counters AS counter (key_hash, request_count, expires_at) VALUES (@key_hash, 1, @expires_at)
ON CONFLICT (key_hash) DO UPDATE SET
  request_count = CASE WHEN counter.expires_at > @now THEN counter.request_count + 1 ELSE 1 END,
  expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE excluded.expires_at END
RETURNING request_count`

// CountRequest returns the number of requests with key in the current window, this one included, on all instances.
// The key is stored hashed, since it may hold an address.
func (s *Store) CountRequest(ctx context.Context, key string, window time.Duration) (int, error) {
	return incrementCounter(s.db.WithContext(ctx), key, s.clock.Now(ctx), window)
}

func incrementCounter(db *gorm.DB, key string, now time.Time, window time.Duration) (int, error) {
	keyHash := sha256.Sum256([]byte(key))
	var requestCount int
	arguments := map[string]any{"key_hash": hex.EncodeToString(keyHash[:]), "now": now, "expires_at": now.Add(window)}
	if err := db.Raw(countRequestQuery, arguments).Row().Scan(&requestCount); err != nil {
		return 0, fmt.Errorf("count request: %w", err)
	}
	return requestCount, nil
}
