package store

import (
	"context"
	"fmt"
)

// ResetAfterRestore starts a new sync epoch and revokes all sessions. Phones then sign in, pull in full and replay
// what they pushed after the backup.
func (s *Store) ResetAfterRestore(ctx context.Context) error {
	return s.runTransaction(ctx, func(tx *Transaction) error {
		if err := tx.db.Exec("UPDATE sync_epochs SET epoch = gen_random_uuid()").Error; err != nil {
			return fmt.Errorf("update sync epoch: %w", err)
		}
		if err := tx.db.Exec("DELETE FROM sessions").Error; err != nil {
			return fmt.Errorf("delete sessions: %w", err)
		}
		return nil
	})
}
