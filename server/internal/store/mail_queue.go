package store

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"gorm.io/gorm"

	"standfest/server/api"
	"standfest/server/internal/mail"
)

// noticeLifetime is how long the server tries to deliver a mail about a site.
const noticeLifetime = 48 * time.Hour

// claimMailQuery postpones the mail before it is sent, by 1, 2, 4 … 32 minutes. That is the back-off, and it is also
// the lease that keeps other instances away during mail.SendTimeout.
const claimMailQuery = `
UPDATE queued_mails
SET attempt_count = attempt_count + 1, next_attempt_at = now() + interval '1 minute' * power(2, least(attempt_count, 5))
WHERE id = (SELECT id FROM queued_mails WHERE next_attempt_at <= now() AND expires_at > now()
  ORDER BY next_attempt_at, id LIMIT 1 FOR UPDATE SKIP LOCKED)
RETURNING id, recipient, language, content, attempt_count`

// QueuedMail is a mail that awaits delivery.
type QueuedMail struct {
	ID        int64
	Recipient string
	Language  api.Language
	Content   mail.Content `gorm:"serializer:json"`
	// AttemptCount includes the attempt that claimed the mail.
	AttemptCount int
}

// enqueueMail commits the mail together with the change that it reports.
func (tx *Transaction) enqueueMail(recipient string, language api.Language, content mail.Content, lifetime time.Duration) error {
	return tx.enqueueDelayedMail(recipient, language, content, 0, lifetime)
}

func (tx *Transaction) enqueueDelayedMail(recipient string, language api.Language, content mail.Content, delay, lifetime time.Duration) error {
	encodedContent, err := json.Marshal(content)
	if err != nil {
		return fmt.Errorf("encode %s mail: %w", content.Kind, err)
	}
	err = tx.db.Exec(`INSERT INTO queued_mails (recipient, language, content, next_attempt_at, expires_at)
		VALUES (?, ?, ?, now() + make_interval(secs => ?), now() + make_interval(secs => ?))`,
		recipient, language, string(encodedContent), delay.Seconds(), lifetime.Seconds()).Error
	if err != nil {
		return fmt.Errorf("enqueue %s mail: %w", content.Kind, err)
	}
	return nil
}

// ClaimMail returns the next mail that is due, or nil. Call DeleteMail once it is sent.
func (s *Store) ClaimMail(ctx context.Context) (*QueuedMail, error) {
	var mails []QueuedMail
	if err := s.db.WithContext(ctx).Raw(claimMailQuery).Scan(&mails).Error; err != nil {
		return nil, fmt.Errorf("claim mail: %w", err)
	}
	if len(mails) == 0 {
		return nil, nil
	}
	return &mails[0], nil
}

// DeleteMail removes a mail from the queue.
func (s *Store) DeleteMail(ctx context.Context, mailID int64) error {
	return deleteMail(s.db.WithContext(ctx), mailID)
}

func deleteMail(db *gorm.DB, mailID int64) error {
	if err := db.Delete(&QueuedMail{}, mailID).Error; err != nil {
		return fmt.Errorf("delete mail %d: %w", mailID, err)
	}
	return nil
}
