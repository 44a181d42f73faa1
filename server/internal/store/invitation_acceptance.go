package store

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"standfest/server/internal/domain"
)

// AcceptInvitation joins the invitation's site, and returns its id. Knowing the code proves the caller's address.
func (s *Store) AcceptInvitation(ctx context.Context, caller Caller, code domain.Code) (uuid.UUID, error) {
	var invitation Invitation
	err := s.runTransaction(ctx, func(tx *Transaction) error {
		if err := tx.db.Find(&invitation, "code_hash = ? AND expires_at > ?", code.Hash(), tx.now).Error; err != nil {
			return fmt.Errorf("load invitation by code: %w", err)
		}
		if invitation.ID == uuid.Nil {
			return domain.NewInvalidCodeError()
		}
		site, err := tx.lockSite(locateSite(invitation.SiteID))
		if err != nil {
			return err
		}
		// The invitation may have been revoked, resent or used while the lock was awaited.
		deletion := tx.db.Delete(&Invitation{}, "code_hash = ?", code.Hash())
		if deletion.Error != nil {
			return fmt.Errorf("consume invitation %s: %w", invitation.ID, deletion.Error)
		}
		if deletion.RowsAffected == 0 {
			return domain.NewInvalidCodeError()
		}
		isOwnAddress, err := tx.markEmailVerified(caller.UserID, invitation.Email)
		if err != nil {
			return err
		}
		if !isOwnAddress {
			return domain.Errorf(domain.CodeInvitationEmailMismatch, "code was mailed to another address")
		}
		return site.insertMember(caller.UserID, invitation.Role)
	})
	return invitation.SiteID, err
}
