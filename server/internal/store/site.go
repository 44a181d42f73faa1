package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

// Site is a construction site. SyncVersion counts all writes to it; Version is that of this row's last change.
type Site struct {
	ID              uuid.UUID
	Name            string
	Address         *string
	Lat             *float64
	Lng             *float64
	WorkingWeekdays []int `gorm:"serializer:json"`
	FederalState    *api.FederalState
	OwnerID         uuid.UUID
	ArchivedAt      *time.Time
	CreatedAt       time.Time
	SyncVersion     int64
	Version         int64
}

// SiteMember gives a user a role on a site.
type SiteMember struct {
	SiteID   uuid.UUID `gorm:"primaryKey"`
	UserID   uuid.UUID `gorm:"primaryKey"`
	Role     api.Role
	JoinedAt time.Time
}

// ChecklistTemplate replaces the default questions on one site.
type ChecklistTemplate struct {
	ID     uuid.UUID
	SiteID uuid.UUID
	Kind   api.InspectionKind
	Items  []api.TemplateItem `gorm:"serializer:json"`
}

// CreateSite stores a site whose owner and first member is the author.
func (s *Store) CreateSite(ctx context.Context, push Push, request api.NewSite) (PushResult, error) {
	ownerID := push.Author.UserID
	err := s.runTransaction(ctx, func(tx *Transaction) error {
		if err := tx.claimPush(push); err != nil {
			return err
		}
		owner, err := tx.reserveMembership(ownerID)
		if err != nil {
			return err
		}
		site := Site{
			ID: request.ClientID, Name: request.Name, Address: toPointer(request.Address),
			Lat: toPointer(request.Lat), Lng: toPointer(request.Lng), FederalState: toPointer(request.FederalState),
			WorkingWeekdays: getOrDefault(request.WorkingWeekdays, []int{1, 2, 3, 4, 5}),
			OwnerID:         ownerID, CreatedAt: tx.now, SyncVersion: 1, Version: 1,
		}
		if err := tx.insertRecords(&site); err != nil {
			return err
		}
		tx.lockedSiteIDs = append(tx.lockedSiteIDs, site.ID)
		return tx.insertRecords(&SiteMember{SiteID: site.ID, UserID: ownerID, Role: owner.Role, JoinedAt: tx.now})
	})
	if errors.Is(err, errRepeatedPush) {
		// The author may have left the site since.
		err = s.RunSiteTransaction(ctx, request.ClientID, ownerID, func(*SiteTransaction) error { return errRepeatedPush })
	}
	return s.completePush(ctx, err, selectDocument("site_documents", request.ClientID))
}

// reserveMembership locks the user's row, and checks that the user may join one more site.
func (tx *Transaction) reserveMembership(userID uuid.UUID) (User, error) {
	var user User
	if err := tx.db.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ?", userID).Error; err != nil {
		return User{}, fmt.Errorf("lock user %s: %w", userID, err)
	}
	var siteCount int64
	if err := tx.db.Model(&SiteMember{}).Where("user_id = ?", userID).Count(&siteCount).Error; err != nil {
		return User{}, fmt.Errorf("count sites of user %s: %w", userID, err)
	}
	if siteCount >= domain.MaxSitesPerUser {
		return User{}, domain.Errorf(domain.CodeSiteLimitReached, "a user belongs to at most %d sites", domain.MaxSitesPerUser)
	}
	return user, nil
}

// EditSite applies edit once.
func (s *Store) EditSite(ctx context.Context, push Push, siteID uuid.UUID, edit api.SiteEdit) (PushResult, error) {
	return s.applySitePush(ctx, push, locateSite(siteID), selectDocument("site_documents", siteID), func(tx *SiteTransaction) error {
		if !tx.Membership.CanEditSite() {
			return domain.Errorf(domain.CodeForbidden, "role %s may not edit the site", tx.Membership.Role)
		}
		if edit.Archived != nil && !tx.Membership.IsOwner {
			return domain.Errorf(domain.CodeForbidden, "only the owner may change archived")
		}
		if err := domain.ValidateSiteEdit(edit); err != nil {
			return err
		}
		if edit.DailyTemplate.IsSpecified() {
			if err := tx.replaceDailyTemplate(edit.DailyTemplate.GetOrEmpty()); err != nil {
				return err
			}
		}
		changes := columnChanges{}
		setOptional(changes, "name", edit.Name)
		setNullable(changes, "address", edit.Address)
		setNullable(changes, "lat", edit.Lat)
		setNullable(changes, "lng", edit.Lng)
		setNullable(changes, "federal_state", edit.FederalState)
		if edit.Archived != nil {
			changes["archived_at"] = gorm.Expr("CASE WHEN ? THEN coalesce(archived_at, ?) END", *edit.Archived, tx.now)
		}
		if edit.WorkingWeekdays != nil {
			changes["working_weekdays"] = gorm.Expr("to_jsonb(?::integer[])", formatArray(*edit.WorkingWeekdays))
		}
		return ruleHistory.recordEdit(tx, siteID, edit.EditedOn, func() error { return tx.updateSite(changes) })
	})
}

// replaceDailyTemplate restores the default template when items is empty.
func (tx *SiteTransaction) replaceDailyTemplate(items []api.TemplateItem) error {
	if err := tx.db.Delete(&ChecklistTemplate{}, "site_id = ? AND kind = ?", tx.SiteID, api.InspectionKindDaily).Error; err != nil {
		return fmt.Errorf("delete daily template of site %s: %w", tx.SiteID, err)
	}
	if len(items) == 0 {
		return nil
	}
	return tx.insertRecords(&ChecklistTemplate{ID: uuid.New(), SiteID: tx.SiteID, Kind: api.InspectionKindDaily, Items: items})
}
