package store

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// listenerTimeout bounds each step on the listening connection, and is the idle time after which it is pinged.
const listenerTimeout = 15 * time.Second

// Change names the users who should pull.
type Change struct {
	UserIDs []uuid.UUID
	// AffectsAccount is set when sessions of these users may have ended.
	AffectsAccount bool
}

// ListenForChanges calls onListening once it receives the changes of all instances, then onChange for each.
// It returns when its connection fails or ctx ends.
func (s *Store) ListenForChanges(ctx context.Context, onListening func(), onChange func(Change)) (err error) {
	setupContext, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(setupContext, s.connectionConfig)
	if err != nil {
		return fmt.Errorf("connect listener: %w", err)
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()
	if _, err := connection.Exec(setupContext, "LISTEN "+siteChannel+"; LISTEN "+userChannel); err != nil {
		return fmt.Errorf("listen: %w", err)
	}
	onListening()
	for {
		notification, err := waitForNotification(ctx, connection)
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		change, err := s.resolveNotification(ctx, notification)
		if err != nil {
			return err
		}
		onChange(change)
	}
}

// waitForNotification pings an idle connection, since a dropped one looks the same as a silent one.
func waitForNotification(ctx context.Context, connection *pgx.Conn) (*pgconn.Notification, error) {
	for {
		waitContext, cancelWait := context.WithTimeout(ctx, listenerTimeout)
		notification, err := connection.WaitForNotification(waitContext)
		cancelWait()
		if !pgconn.Timeout(err) || ctx.Err() != nil {
			return notification, err
		}
		pingContext, cancelPing := context.WithTimeout(ctx, listenerTimeout)
		err = connection.Ping(pingContext)
		cancelPing()
		if err != nil {
			return nil, err
		}
	}
}

// resolveNotification reads a site's members at this moment, so a removed member hears nothing more of it.
func (s *Store) resolveNotification(ctx context.Context, notification *pgconn.Notification) (Change, error) {
	var ids []uuid.UUID
	for text := range strings.SplitSeq(notification.Payload, ",") {
		id, err := uuid.Parse(text)
		if err != nil {
			return Change{}, fmt.Errorf("parse notification on %s: %w", notification.Channel, err)
		}
		ids = append(ids, id)
	}
	if notification.Channel == userChannel {
		return Change{UserIDs: ids, AffectsAccount: true}, nil
	}
	ctx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	var change Change
	err := s.db.WithContext(ctx).Model(&SiteMember{}).Distinct().Where("site_id = ANY(?::uuid[])", formatArray(ids)).
		Pluck("user_id", &change.UserIDs).Error
	if err != nil {
		return Change{}, fmt.Errorf("list members of changed sites: %w", err)
	}
	return change, nil
}
