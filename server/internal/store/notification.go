package store

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
)

const (
	// Both channels carry comma-separated ids. The trigger notify_user_change writes to the second.
	siteChannel = "site_changes"
	userChannel = "user_changes"

	// idsPerNotification keeps a payload under PostgreSQL's limit of 8,000 bytes.
	idsPerNotification = 200
	publishInterval    = 50 * time.Millisecond
	publishTimeout     = 5 * time.Second
)

// changeQueue holds the ids of the sites that changed since the last notification.
type changeQueue struct {
	mutex   sync.Mutex
	siteIDs map[uuid.UUID]bool
	ready   chan struct{}
}

func newChangeQueue() *changeQueue {
	return &changeQueue{siteIDs: map[uuid.UUID]bool{}, ready: make(chan struct{}, 1)}
}

func (q *changeQueue) add(siteIDs []uuid.UUID) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	for _, siteID := range siteIDs {
		q.siteIDs[siteID] = true
		select {
		case q.ready <- struct{}{}:
		default:
		}
	}
}

func (q *changeQueue) drain() []uuid.UUID {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	defer clear(q.siteIDs)
	return slices.Collect(maps.Keys(q.siteIDs))
}

// PublishChanges announces committed site changes to all instances until ctx ends, and once more after that.
// A NOTIFY inside each write would hold a cluster-wide lock during its commit, and so serialise all pushes.
func (s *Store) PublishChanges(ctx context.Context, logger *slog.Logger) {
	for ctx.Err() == nil {
		select {
		case <-s.changedSites.ready:
		case <-ctx.Done():
		}
		if err := s.publishQueuedChanges(); err != nil {
			logger.Warn("publishing site changes failed", "error", err)
			time.Sleep(time.Second)
		}
		time.Sleep(publishInterval)
	}
	if err := s.publishQueuedChanges(); err != nil {
		logger.Warn("publishing the last site changes failed", "error", err)
	}
}

func (s *Store) publishQueuedChanges() error {
	ctx, cancel := context.WithTimeout(context.Background(), publishTimeout)
	defer cancel()
	siteIDs := s.changedSites.drain()
	for batch := range slices.Chunk(siteIDs, idsPerNotification) {
		payload := strings.Join(uuid.UUIDs(batch).Strings(), ",")
		if err := s.db.WithContext(ctx).Exec("SELECT pg_notify(?, ?)", siteChannel, payload).Error; err != nil {
			s.changedSites.add(siteIDs)
			return fmt.Errorf("notify %s: %w", siteChannel, err)
		}
	}
	return nil
}
