package store

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"standfest/server/internal/domain"
)

// errRepeatedPush rolls back the transaction of a repeat, so that it costs no version.
var errRepeatedPush = errors.New("push was applied before")

// Push identifies an idempotent write.
type Push struct {
	ClientID    uuid.UUID
	Author      Caller
	RequestHash []byte
	DeviceTime  *time.Time
}

// PushResult is the current state of the record that a push wrote.
type PushResult struct {
	IsRepeat bool
	// Document is a JSON object in the shape that openapi.yaml gives the record.
	Document []byte
}

// PushReceipt remembers an applied push.
type PushReceipt struct {
	ClientID    uuid.UUID `gorm:"primaryKey"`
	UserID      uuid.UUID
	RequestHash []byte
}

// documentQuery selects one JSON object by one argument.
type documentQuery struct {
	statement string
	argument  any
}

func selectDocument(view string, id uuid.UUID) documentQuery {
	return documentQuery{"SELECT row_to_json(document) FROM " + view + " document WHERE id = ?", id}
}

// applySitePush runs write once per push. Rights and rules are checked in write, so that a repeat passes even if
// they no longer hold.
func (s *Store) applySitePush(ctx context.Context, push Push, locator siteLocator, reply documentQuery, write func(*SiteTransaction) error) (PushResult, error) {
	err := s.runMemberTransaction(ctx, locator, push.Author.UserID, func(tx *SiteTransaction) error {
		if err := tx.claimPush(push); err != nil {
			return err
		}
		return write(tx)
	})
	return s.completePush(ctx, err, reply)
}

// completePush turns the outcome of a push's transaction into its reply.
func (s *Store) completePush(ctx context.Context, transactionError error, reply documentQuery) (PushResult, error) {
	result := PushResult{IsRepeat: errors.Is(transactionError, errRepeatedPush)}
	if transactionError != nil && !result.IsRepeat {
		return PushResult{}, transactionError
	}
	if err := s.db.WithContext(ctx).Raw(reply.statement, reply.argument).Row().Scan(&result.Document); err != nil {
		return PushResult{}, fmt.Errorf("load document %v: %w", reply.argument, err)
	}
	return result, nil
}

// claimPush returns errRepeatedPush for a repeat. It waits for a concurrent transaction with the same client_id.
func (tx *Transaction) claimPush(push Push) error {
	insertion := tx.db.Exec("INSERT INTO push_receipts (client_id, user_id, request_hash) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
		push.ClientID, push.Author.UserID, push.RequestHash)
	if insertion.Error != nil {
		return fmt.Errorf("insert push receipt %s: %w", push.ClientID, insertion.Error)
	}
	if insertion.RowsAffected == 1 {
		return nil
	}
	var receipt PushReceipt
	if err := tx.db.Take(&receipt, "client_id = ?", push.ClientID).Error; err != nil {
		return fmt.Errorf("load push receipt %s: %w", push.ClientID, err)
	}
	if receipt.UserID != push.Author.UserID || !bytes.Equal(receipt.RequestHash, push.RequestHash) {
		return domain.Errorf(domain.CodeClientIDConflict, "client_id %s belongs to a different request", push.ClientID)
	}
	return errRepeatedPush
}

// insertRecords inserts a model or a slice of models whose ids the phone chose.
func (tx *Transaction) insertRecords(records any) error {
	err := tx.db.Create(records).Error
	if isUniqueViolation(err) {
		return domain.Errorf(domain.CodeClientIDConflict, "a client_id of this request belongs to a different record")
	}
	if err != nil {
		return fmt.Errorf("insert %T: %w", records, err)
	}
	return nil
}

// correctInstant converts an instant in push's body to the server's clock.
func (tx *Transaction) correctInstant(push Push, instant time.Time) time.Time {
	return domain.Arrival{ReceivedAt: tx.now, DeviceTime: push.DeviceTime}.CorrectInstant(instant)
}
