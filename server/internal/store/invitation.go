package store

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"standfest/server/api"
	"standfest/server/internal/domain"
	"standfest/server/internal/mail"
)

// Invitation waits for the account with its address to enter the mailed code.
type Invitation struct {
	ID        uuid.UUID
	SiteID    uuid.UUID
	InviterID uuid.UUID
	Email     string
	Role      api.Role
	CodeHash  []byte
	CreatedAt time.Time
	ExpiresAt time.Time
}

func requireInviter(membership domain.Membership) error {
	if !membership.CanInvite() {
		return domain.Errorf(domain.CodeForbidden, "role %s may not manage invitations", membership.Role)
	}
	return nil
}

func (s *Store) runInviterTransaction(ctx context.Context, caller Caller, siteID uuid.UUID, write func(*SiteTransaction) error) error {
	return s.RunSiteTransaction(ctx, siteID, caller.UserID, func(tx *SiteTransaction) error {
		if err := requireInviter(tx.Membership); err != nil {
			return err
		}
		return write(tx)
	})
}

// InviteMember joins an account at once only if its address is verified. Otherwise it mails a code.
func (s *Store) InviteMember(ctx context.Context, caller Caller, siteID uuid.UUID, email string, role api.Role) (hasJoined bool, err error) {
	err = s.runInviterTransaction(ctx, caller, siteID, func(tx *SiteTransaction) error {
		invitee, err := findUserByEmail(tx.db, email)
		if err != nil {
			return err
		}
		isMember, err := tx.hasMember(invitee.ID)
		if err != nil {
			return err
		}
		if isMember {
			return domain.Errorf(domain.CodeAlreadyMember, "email belongs to a member of site %s", siteID)
		}
		if err := tx.db.Delete(&Invitation{}, "site_id = ? AND email = ?", siteID, email).Error; err != nil {
			return fmt.Errorf("delete previous invitation to site %s: %w", siteID, err)
		}
		if hasJoined = invitee.EmailVerified; !hasJoined {
			return tx.issueInvitation(caller, Invitation{ID: uuid.New(), SiteID: siteID, Email: email, Role: role, CreatedAt: tx.now})
		}
		if err := tx.insertMember(invitee.ID, role); err != nil {
			return err
		}
		return tx.mailAboutSite(mail.Content{Kind: mail.KindAddedToSite, ActorName: caller.Name, Role: role}, invitee)
	})
	return hasJoined, err
}

// issueInvitation stores invitation with a new code and mails it. An address without an account gets the inviter's language.
func (tx *SiteTransaction) issueInvitation(caller Caller, invitation Invitation) error {
	code := domain.NewCode()
	invitation.InviterID, invitation.CodeHash, invitation.ExpiresAt = caller.UserID, code.Hash(), tx.now.Add(domain.InvitationLifetime)
	if err := tx.db.Save(&invitation).Error; err != nil {
		return fmt.Errorf("save invitation %s: %w", invitation.ID, err)
	}
	invitee, err := findUserByEmail(tx.db, invitation.Email)
	if err != nil {
		return err
	}
	inviter, err := loadProfile(tx.db, caller.UserID)
	if err != nil {
		return err
	}
	content := mail.Content{Kind: mail.KindInvitation, Code: code, ActorName: caller.Name, Role: invitation.Role}
	return tx.mailAboutSite(content, User{Email: invitation.Email, Language: cmp.Or(invitee.Language, inviter.Language)})
}

// ListInvitations returns the unexpired invitations, oldest first.
func (s *Store) ListInvitations(ctx context.Context, caller Caller, siteID uuid.UUID) ([]api.Invitation, error) {
	db := s.db.WithContext(ctx)
	membership, err := loadMembership(db, siteID, caller.UserID)
	if err != nil {
		return nil, err
	}
	if err := requireInviter(membership); err != nil {
		return nil, err
	}
	invitations := []api.Invitation{}
	err = db.Model(&Invitation{}).Where("site_id = ? AND expires_at > ?", siteID, s.clock.Now(ctx)).Order("created_at, id").Find(&invitations).Error
	if err != nil {
		return nil, fmt.Errorf("list invitations to site %s: %w", siteID, err)
	}
	return invitations, nil
}

// ResendInvitation replaces the code and renews the expiry.
func (s *Store) ResendInvitation(ctx context.Context, caller Caller, siteID, invitationID uuid.UUID) error {
	return s.runInviterTransaction(ctx, caller, siteID, func(tx *SiteTransaction) error {
		invitation, err := tx.loadInvitation(invitationID)
		if err != nil {
			return err
		}
		return tx.issueInvitation(caller, invitation)
	})
}

// RevokeInvitation makes the mailed code useless.
func (s *Store) RevokeInvitation(ctx context.Context, caller Caller, siteID, invitationID uuid.UUID) error {
	return s.runInviterTransaction(ctx, caller, siteID, func(tx *SiteTransaction) error {
		invitation, err := tx.loadInvitation(invitationID)
		if err != nil {
			return err
		}
		if err := tx.db.Delete(&invitation).Error; err != nil {
			return fmt.Errorf("delete invitation %s: %w", invitationID, err)
		}
		return nil
	})
}

func (tx *SiteTransaction) loadInvitation(invitationID uuid.UUID) (Invitation, error) {
	var invitation Invitation
	err := tx.db.Take(&invitation, "id = ? AND site_id = ?", invitationID, tx.SiteID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Invitation{}, newNotFoundError("invitation", invitationID)
	}
	if err != nil {
		return Invitation{}, fmt.Errorf("load invitation %s: %w", invitationID, err)
	}
	return invitation, nil
}
