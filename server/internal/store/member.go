package store

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

// ChangeMemberRole sets the site role of memberID.
func (s *Store) ChangeMemberRole(ctx context.Context, callerID, siteID, memberID uuid.UUID, role api.Role) error {
	return s.RunSiteTransaction(ctx, siteID, callerID, func(tx *SiteTransaction) error {
		if !tx.Membership.CanChangeRole(memberID == tx.OwnerID, memberID == callerID) {
			return domain.Errorf(domain.CodeForbidden, "role %s may not change the role of member %s", tx.Membership.Role, memberID)
		}
		if err := tx.requireMember(memberID); err != nil {
			return err
		}
		if err := tx.db.Model(&SiteMember{SiteID: siteID, UserID: memberID}).Update("role", role).Error; err != nil {
			return fmt.Errorf("update role of member %s on site %s: %w", memberID, siteID, err)
		}
		return tx.updateSite(columnChanges{})
	})
}

// RemoveMember also revokes the invitations that memberID sent.
func (s *Store) RemoveMember(ctx context.Context, callerID, siteID, memberID uuid.UUID) error {
	return s.RunSiteTransaction(ctx, siteID, callerID, func(tx *SiteTransaction) error {
		if !tx.Membership.CanRemove(memberID == tx.OwnerID, memberID == callerID) {
			return domain.Errorf(domain.CodeForbidden, "role %s may not remove member %s", tx.Membership.Role, memberID)
		}
		if err := tx.requireMember(memberID); err != nil {
			return err
		}
		return tx.deleteMember(memberID)
	})
}

// TransferOwnership keeps the previous owner as a member.
func (s *Store) TransferOwnership(ctx context.Context, callerID, siteID, memberID uuid.UUID) error {
	return s.RunSiteTransaction(ctx, siteID, callerID, func(tx *SiteTransaction) error {
		if !tx.Membership.IsOwner {
			return domain.Errorf(domain.CodeForbidden, "only the owner may transfer the site")
		}
		if err := tx.requireMember(memberID); err != nil {
			return err
		}
		return tx.updateSite(columnChanges{"owner_id": memberID})
	})
}

// loadMembership is the access check of a read, and takes no lock. A non-member gets not_found.
func loadMembership(db *gorm.DB, siteID, userID uuid.UUID) (domain.Membership, error) {
	var membership domain.Membership
	err := db.Raw(`SELECT m.role, s.owner_id = m.user_id AS is_owner FROM site_members m JOIN sites s ON s.id = m.site_id
		WHERE m.site_id = ? AND m.user_id = ?`, siteID, userID).Scan(&membership).Error
	if err != nil {
		return domain.Membership{}, fmt.Errorf("load membership of user %s on site %s: %w", userID, siteID, err)
	}
	if membership.Role == "" {
		return domain.Membership{}, newNotFoundError("site", siteID)
	}
	return membership, nil
}

func (tx *SiteTransaction) hasMember(userID uuid.UUID) (bool, error) {
	lookup := tx.db.Find(&SiteMember{}, "site_id = ? AND user_id = ?", tx.SiteID, userID)
	if lookup.Error != nil {
		return false, fmt.Errorf("load member %s of site %s: %w", userID, tx.SiteID, lookup.Error)
	}
	return lookup.RowsAffected > 0, nil
}

func (tx *SiteTransaction) requireMember(userID uuid.UUID) error {
	isMember, err := tx.hasMember(userID)
	if err == nil && !isMember {
		return newNotFoundError("member", userID)
	}
	return err
}

func (tx *SiteTransaction) insertMember(userID uuid.UUID, role api.Role) error {
	if _, err := tx.reserveMembership(userID); err != nil {
		return err
	}
	if err := tx.db.Create(&SiteMember{SiteID: tx.SiteID, UserID: userID, Role: role, JoinedAt: tx.now}).Error; err != nil {
		return fmt.Errorf("insert member %s of site %s: %w", userID, tx.SiteID, err)
	}
	return tx.updateSite(columnChanges{})
}

func (tx *SiteTransaction) deleteMember(userID uuid.UUID) error {
	if err := tx.db.Delete(&SiteMember{SiteID: tx.SiteID, UserID: userID}).Error; err != nil {
		return fmt.Errorf("delete member %s of site %s: %w", userID, tx.SiteID, err)
	}
	return tx.updateSite(columnChanges{})
}
