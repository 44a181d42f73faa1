package store

import (
	"context"
	"fmt"
	"time"
)

// RunExclusively skips job while another instance runs the job of that name.
func (s *Store) RunExclusively(ctx context.Context, name string, job func(context.Context) error) error {
	return s.runTransaction(ctx, func(tx *Transaction) error {
		var isLocked bool
		if err := tx.db.Raw("SELECT pg_try_advisory_xact_lock(hashtext(?))", name).Row().Scan(&isLocked); err != nil {
			return fmt.Errorf("take advisory lock %q: %w", name, err)
		}
		if !isLocked {
			return nil
		}
		return job(ctx)
	})
}

// DeleteExpiredRows removes what no request can use any more.
func (s *Store) DeleteExpiredRows(ctx context.Context) error {
	for _, table := range []string{"sign_in_codes", "invitations", "sessions", "queued_mails", "rate_counters"} {
		if err := s.db.WithContext(ctx).Exec("DELETE FROM "+table+" WHERE expires_at <= ?", s.clock.Now(ctx)).Error; err != nil {
			return fmt.Errorf("delete expired rows of %s: %w", table, err)
		}
	}
	return nil
}

// GetCreationTime returns when the first migration ran on this database, or on the one that it was restored from.
func (s *Store) GetCreationTime(ctx context.Context) (time.Time, error) {
	var createdAt time.Time
	if err := s.db.WithContext(ctx).Raw("SELECT created_at FROM sync_epochs").Row().Scan(&createdAt); err != nil {
		return time.Time{}, fmt.Errorf("load creation time of the database: %w", err)
	}
	return createdAt, nil
}

// FilterUnknownObjectKeys returns the keys that no photo has. The keys must pass photo.IsObjectKey.
func (s *Store) FilterUnknownObjectKeys(ctx context.Context, objectKeys []string) ([]string, error) {
	var unknownKeys []string
	err := s.db.WithContext(ctx).Raw("SELECT key FROM unnest(?::text[]) key WHERE NOT EXISTS (SELECT FROM photos WHERE object_key = key)",
		formatArray(objectKeys)).Scan(&unknownKeys).Error
	if err != nil {
		return nil, fmt.Errorf("look up %d object keys: %w", len(objectKeys), err)
	}
	return unknownKeys, nil
}
