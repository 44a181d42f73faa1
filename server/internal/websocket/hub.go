// Package websocket tells connected phones when to pull.
package websocket

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"

	"standfest/server/internal/auth"
	"standfest/server/internal/store"
)

const reconnectDelay = time.Second

// Hub relays the changes of all server instances to this instance's connections.
type Hub struct {
	store         *store.Store
	authenticator auth.Authenticator
	logger        *slog.Logger
	stopped       chan struct{}

	mutex       sync.Mutex
	subscribers map[uuid.UUID]map[*subscriber]bool
}

// subscriber coalesces signals: each channel holds at most one, so a slow phone never blocks the hub.
type subscriber struct {
	siteChanged    chan struct{}
	accountChanged chan struct{}
}

// NewHub returns a hub that relays nothing until Run is called.
func NewHub(database *store.Store, authenticator auth.Authenticator, logger *slog.Logger) *Hub {
	return &Hub{
		store: database, authenticator: authenticator, logger: logger,
		stopped: make(chan struct{}), subscribers: map[uuid.UUID]map[*subscriber]bool{},
	}
}

// Run listens to PostgreSQL and reconnects after a failure. When ctx ends it closes all connections.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.stopped)
	for {
		err := h.store.ListenForChanges(ctx, h.signalAllUsers, h.signalUsers)
		if ctx.Err() != nil {
			return
		}
		h.logger.Warn("change listener failed; reconnecting", "error", err)
		select {
		case <-time.After(reconnectDelay):
		case <-ctx.Done():
			return
		}
	}
}

// signalAllUsers makes up for the changes and revocations that happened while no listener was connected.
func (h *Hub) signalAllUsers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, userSubscribers := range h.subscribers {
		for current := range userSubscribers {
			sendSignal(current.accountChanged)
		}
	}
}

func (h *Hub) signalUsers(change store.Change) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, userID := range change.UserIDs {
		for current := range h.subscribers[userID] {
			if change.AffectsAccount {
				sendSignal(current.accountChanged)
			} else {
				sendSignal(current.siteChanged)
			}
		}
	}
}

func (h *Hub) subscribe(userID uuid.UUID) *subscriber {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers[userID] == nil {
		h.subscribers[userID] = map[*subscriber]bool{}
	}
	added := &subscriber{siteChanged: make(chan struct{}, 1), accountChanged: make(chan struct{}, 1)}
	h.subscribers[userID][added] = true
	return added
}

func (h *Hub) unsubscribe(userID uuid.UUID, removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscribers[userID], removed)
	if len(h.subscribers[userID]) == 0 {
		delete(h.subscribers, userID)
	}
}

func sendSignal(channel chan struct{}) {
	select {
	case channel <- struct{}{}:
	default:
	}
}
