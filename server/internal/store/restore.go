package store

import (
	"context"
	"fmt"
	"time"

	"standfest/server/api"
	"standfest/server/internal/mail"
)

const minDeletionDelayAfterRestore = 7 * 24 * time.Hour

const postponeDeletionsQuery = `
UPDATE deletion_requests SET scheduled_for = greatest(scheduled_for, ?) FROM users WHERE users.id = user_id
RETURNING email, language, scheduled_for`

// ResetAfterRestore starts a new sync epoch, revokes all sessions and postpones deletions. Phones then sign in, pull
// in full and replay what they pushed after the backup.
func (s *Store) ResetAfterRestore(ctx context.Context) error {
	return s.runTransaction(ctx, func(tx *Transaction) error {
		if err := tx.db.Exec("UPDATE sync_epochs SET epoch = gen_random_uuid()").Error; err != nil {
			return fmt.Errorf("update sync epoch: %w", err)
		}
		if err := tx.db.Exec("DELETE FROM sessions").Error; err != nil {
			return fmt.Errorf("delete sessions: %w", err)
		}
		return tx.postponeDeletions()
	})
}

// postponeDeletions gives each user with an open request time to withdraw it, since they may have done so after the
// backup. It mails unverified addresses too: their verification may be missing from the backup as well.
func (tx *Transaction) postponeDeletions() error {
	var requests []struct {
		Email        string
		Language     api.Language
		ScheduledFor time.Time
	}
	if err := tx.db.Raw(postponeDeletionsQuery, tx.now.Add(minDeletionDelayAfterRestore)).Scan(&requests).Error; err != nil {
		return fmt.Errorf("postpone deletion requests: %w", err)
	}
	for _, request := range requests {
		content := mail.Content{Kind: mail.KindDeletionRestored, Deadline: request.ScheduledFor.UTC()}
		if err := tx.enqueueMail(request.Email, request.Language, content, noticeLifetime); err != nil {
			return err
		}
	}
	return nil
}
