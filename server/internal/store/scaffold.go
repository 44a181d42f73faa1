package store

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"standfest/server/api"
	"standfest/server/internal/calendar"
	"standfest/server/internal/domain"
)

// Scaffold is one scaffold of a site. Only refreshScaffoldStates changes State and ValidUntil.
type Scaffold struct {
	ID                uuid.UUID
	SiteID            uuid.UUID
	Label             string
	ScaffoldClass     int
	LoadKnM2          *float64 `gorm:"column:load_kn_m2"`
	WidthClass        *api.WidthClass
	ScaffoldType      *api.ScaffoldType
	LocationText      string
	Erector           *string
	ErectorAddress    *string
	ErectorPhone      *string
	UsageRestrictions *string
	ErectedOn         calendar.Date
	DismantledOn      *calendar.Date
	State             api.ScaffoldState
	ValidUntil        *calendar.Date
	UpdatedAt         time.Time
	Version           int64
}

// CreateScaffold stores a scaffold that is not released yet.
func (s *Store) CreateScaffold(ctx context.Context, push Push, request api.NewScaffold) (PushResult, error) {
	reply := selectDocument("scaffold_documents", request.ClientID)
	return s.applySitePush(ctx, push, locateSite(request.SiteID), reply, func(tx *SiteTransaction) error {
		if err := domain.ValidateNewScaffold(request); err != nil {
			return err
		}
		var scaffoldCount int64
		if err := tx.db.Model(&Scaffold{}).Where("site_id = ?", tx.SiteID).Count(&scaffoldCount).Error; err != nil {
			return fmt.Errorf("count scaffolds of site %s: %w", tx.SiteID, err)
		}
		if scaffoldCount >= domain.MaxScaffoldsPerSite {
			return domain.Errorf(domain.CodeScaffoldLimitReached, "a site has at most %d scaffolds", domain.MaxScaffoldsPerSite)
		}
		return tx.insertRecords(&Scaffold{
			ID: request.ClientID, SiteID: tx.SiteID, Label: request.Label, ScaffoldClass: request.ScaffoldClass,
			LoadKnM2: toPointer(request.LoadKnM2), WidthClass: toPointer(request.WidthClass),
			ScaffoldType: toPointer(request.ScaffoldType), LocationText: getOrDefault(request.LocationText, ""),
			Erector: toPointer(request.Erector), ErectorAddress: toPointer(request.ErectorAddress),
			ErectorPhone: toPointer(request.ErectorPhone), UsageRestrictions: toPointer(request.UsageRestrictions),
			ErectedOn: request.ErectedOn, State: api.ScaffoldStateErectedNotReleased, UpdatedAt: tx.now, Version: tx.Version,
		})
	})
}

// EditScaffold applies edit once. A changed configuration ends the release.
func (s *Store) EditScaffold(ctx context.Context, push Push, scaffoldID uuid.UUID, edit api.ScaffoldEdit) (PushResult, error) {
	reply := selectDocument("scaffold_documents", scaffoldID)
	return s.applySitePush(ctx, push, locateScaffold(scaffoldID), reply, func(tx *SiteTransaction) error {
		if err := domain.ValidateScaffoldEdit(edit); err != nil {
			return err
		}
		changes := columnChanges{}
		setOptional(changes, "label", edit.Label)
		setOptional(changes, "scaffold_class", edit.ScaffoldClass)
		setNullable(changes, "load_kn_m2", edit.LoadKnM2)
		setNullable(changes, "width_class", edit.WidthClass)
		setNullable(changes, "scaffold_type", edit.ScaffoldType)
		setOptional(changes, "location_text", edit.LocationText)
		setNullable(changes, "erector", edit.Erector)
		setNullable(changes, "erector_address", edit.ErectorAddress)
		setNullable(changes, "erector_phone", edit.ErectorPhone)
		setNullable(changes, "usage_restrictions", edit.UsageRestrictions)
		setOptional(changes, "erected_on", edit.ErectedOn)
		return configurationHistory.recordEdit(tx, scaffoldID, edit.EditedOn, func() error {
			return tx.updateScaffold(scaffoldID, changes)
		})
	})
}

// DismantleScaffold keeps the date of the first dismantling.
func (s *Store) DismantleScaffold(ctx context.Context, push Push, scaffoldID uuid.UUID, request api.Dismantling) (PushResult, error) {
	reply := selectDocument("scaffold_documents", scaffoldID)
	return s.applySitePush(ctx, push, locateScaffold(scaffoldID), reply, func(tx *SiteTransaction) error {
		if !tx.Membership.CanEditSite() {
			return domain.Errorf(domain.CodeForbidden, "role %s may not dismantle a scaffold", tx.Membership.Role)
		}
		return tx.updateScaffold(scaffoldID, columnChanges{"dismantled_on": gorm.Expr("coalesce(dismantled_on, ?)", request.DismantledOn)})
	})
}

func (tx *SiteTransaction) updateScaffold(scaffoldID uuid.UUID, changes columnChanges) error {
	changes["updated_at"] = tx.now
	if err := tx.updateRow(&Scaffold{}, scaffoldID, changes); err != nil {
		return err
	}
	return tx.refreshScaffoldStates(scaffoldID)
}
