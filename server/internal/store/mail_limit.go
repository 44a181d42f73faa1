package store

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm/clause"

	"standfest/server/internal/mail"
)

const (
	// maxMailsPerWindow counts per recipient and kind, for the kinds that have a summary.
	maxMailsPerWindow = 5
	mailLimitWindow   = 15 * time.Minute
	// summaryDelay is how long a summary collects items, and so the longest delay that the limit causes.
	summaryDelay = 5 * time.Minute
)

// ApplyMailLimit counts a claimed mail. Past the recipient's limit, it replaces the mail with items in a delayed
// summary, and the caller must not send it.
func (s *Store) ApplyMailLimit(ctx context.Context, claimed *QueuedMail) (isSummarized bool, err error) {
	summaryKind, hasSummary := claimed.Content.Kind.GetSummaryKind()
	if isRetry := claimed.AttemptCount > 1; isRetry || !hasSummary {
		return false, nil
	}
	err = s.runTransaction(ctx, func(tx *Transaction) error {
		// The counter's row lock also keeps two instances from each starting a summary.
		mailCount, err := incrementCounter(tx.db, fmt.Sprintf("%s:%s", summaryKind, claimed.Recipient), tx.now, mailLimitWindow)
		if err != nil || mailCount <= maxMailsPerWindow {
			return err
		}
		isSummarized = true
		if err := tx.addToSummary(claimed, summaryKind); err != nil {
			return err
		}
		return deleteMail(tx.db, claimed.ID)
	})
	return isSummarized, err
}

// addToSummary leaves a claimed summary alone, since its sender deletes it without reading it again.
func (tx *Transaction) addToSummary(claimed *QueuedMail, summaryKind mail.Kind) error {
	var summary QueuedMail
	lookup := tx.db.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Limit(1).
		Find(&summary, "recipient = ? AND content ->> 'kind' = ? AND attempt_count = 0 AND expires_at > now()", claimed.Recipient, summaryKind)
	if lookup.Error != nil {
		return fmt.Errorf("lock %s mail: %w", summaryKind, lookup.Error)
	}
	summary.Content.Kind = summaryKind
	summary.Content.AddItems(claimed.Content)
	if lookup.RowsAffected == 0 {
		return tx.enqueueDelayedMail(claimed.Recipient, claimed.Language, summary.Content, summaryDelay, noticeLifetime)
	}
	if err := tx.db.Select("content").Updates(&summary).Error; err != nil {
		return fmt.Errorf("update %s mail %d: %w", summaryKind, summary.ID, err)
	}
	return nil
}
