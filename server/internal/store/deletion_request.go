package store

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"standfest/server/api"
	"standfest/server/internal/mail"
)

const deletionDelay = 14 * 24 * time.Hour

// DeletionRequest has no UserID once it is done.
type DeletionRequest struct {
	ID           uuid.UUID
	UserID       *uuid.UUID
	RequestedAt  time.Time
	ScheduledFor time.Time
	Status       api.DeletionRequestStatus
}

// RequestDeletion returns the caller's open request, and files it first when isNew.
func (s *Store) RequestDeletion(ctx context.Context, caller Caller) (request *api.DeletionRequest, isNew bool, err error) {
	err = s.runTransaction(ctx, func(tx *Transaction) error {
		if err := tx.lockSession(caller); err != nil {
			return err
		}
		filed := DeletionRequest{
			ID: uuid.New(), UserID: &caller.UserID, Status: api.DeletionRequestStatusOpen,
			RequestedAt: tx.now, ScheduledFor: tx.now.Add(deletionDelay),
		}
		insertion := tx.db.Clauses(clause.OnConflict{DoNothing: true}).Create(&filed)
		if insertion.Error != nil {
			return fmt.Errorf("insert deletion request of user %s: %w", caller.UserID, insertion.Error)
		}
		if isNew = insertion.RowsAffected > 0; isNew {
			if err := tx.warnSiteOwners(caller, filed.ScheduledFor); err != nil {
				return err
			}
		}
		request, err = findDeletionRequest(tx.db, caller.UserID)
		return err
	})
	return request, isNew, err
}

// warnSiteOwners mails the present or future owner of each affected site, who can still export the photos.
// It skips an unverified address, which may be a stranger's.
func (tx *Transaction) warnSiteOwners(caller Caller, scheduledFor time.Time) error {
	return tx.visitAffectedSites(caller.UserID, func(site *SiteTransaction) error {
		successor, err := site.findSuccessor(caller.UserID)
		if err != nil || !successor.EmailVerified {
			return err
		}
		return site.mailAboutSite(mail.Content{Kind: mail.KindDeletionWarning, ActorName: caller.Name, Deadline: scheduledFor}, successor)
	})
}

// WithdrawDeletion does nothing without an open request.
func (s *Store) WithdrawDeletion(ctx context.Context, userID uuid.UUID) error {
	_, err := deleteDeletionRequest(s.db.WithContext(ctx), userID)
	return err
}

func deleteDeletionRequest(db *gorm.DB, userID uuid.UUID) (wasOpen bool, err error) {
	deletion := db.Delete(&DeletionRequest{}, "user_id = ?", userID)
	if deletion.Error != nil {
		return false, fmt.Errorf("delete deletion request of user %s: %w", userID, deletion.Error)
	}
	return deletion.RowsAffected > 0, nil
}

// findDeletionRequest returns nil without an open request.
func findDeletionRequest(db *gorm.DB, userID uuid.UUID) (*api.DeletionRequest, error) {
	var request DeletionRequest
	if err := db.Find(&request, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("load deletion request of user %s: %w", userID, err)
	}
	if request.ID == uuid.Nil {
		return nil, nil
	}
	return &api.DeletionRequest{
		ID: request.ID, UserID: userID, Status: request.Status,
		RequestedAt: request.RequestedAt.UTC(), ScheduledFor: request.ScheduledFor.UTC(),
	}, nil
}
