package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"standfest/server/internal/domain"
)

// Transaction is a write transaction. Each site that it locks is announced after the commit.
type Transaction struct {
	db            *gorm.DB
	now           time.Time
	lockedSiteIDs []uuid.UUID
}

// SiteTransaction holds the lock on one site. Every row that it writes gets Version.
type SiteTransaction struct {
	*Transaction
	SiteID  uuid.UUID
	OwnerID uuid.UUID
	Version int64
	// Membership is the acting user's. It is zero when no user acts, as in a job.
	Membership domain.Membership
}

// siteLocator finds a site by the id of the site itself or of a record on it.
type siteLocator struct {
	resource   string
	expression string
	id         uuid.UUID
}

func locateSite(id uuid.UUID) siteLocator {
	return siteLocator{"site", "?", id}
}

func locateScaffold(id uuid.UUID) siteLocator {
	return siteLocator{"scaffold", "(SELECT site_id FROM scaffolds WHERE id = ?)", id}
}

func locateDefect(id uuid.UUID) siteLocator {
	return siteLocator{"defect", "(SELECT site_id FROM defects WHERE id = ?)", id}
}

// newNotFoundError is the same for a missing record and for a non-member, so that ids reveal nothing.
func newNotFoundError(resource string, id uuid.UUID) error {
	return domain.Errorf(domain.CodeNotFound, "%s %s does not exist on the caller's sites", resource, id)
}

// RunSiteTransaction locks the site by incrementing its sync_version, checks that userID is a member, and runs write.
// The lock lasts until the commit, so version order is commit order.
func (s *Store) RunSiteTransaction(ctx context.Context, siteID, userID uuid.UUID, write func(*SiteTransaction) error) error {
	return s.runMemberTransaction(ctx, locateSite(siteID), userID, write)
}

func (s *Store) runMemberTransaction(ctx context.Context, locator siteLocator, userID uuid.UUID, write func(*SiteTransaction) error) error {
	return s.runTransaction(ctx, func(tx *Transaction) error {
		site, err := tx.lockSiteAs(locator, userID)
		if err != nil {
			return err
		}
		if site.Membership.Role == "" {
			return newNotFoundError(locator.resource, locator.id)
		}
		return write(site)
	})
}

func (s *Store) runTransaction(ctx context.Context, write func(*Transaction) error) error {
	tx := &Transaction{now: s.clock.Now(ctx)}
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx.db = db
		return write(tx)
	})
	// A repeat is announced too, since the instance that applied the push may have died before it could.
	if err == nil || errors.Is(err, errRepeatedPush) {
		s.changedSites.add(tx.lockedSiteIDs)
	}
	return err
}

// lockSite checks no membership. A transaction that locks several sites must do so in id order.
func (tx *Transaction) lockSite(locator siteLocator) (*SiteTransaction, error) {
	return tx.lockSiteAs(locator, uuid.Nil)
}

// lockSiteAs also loads the membership of userID, which is zero for a non-member.
func (tx *Transaction) lockSiteAs(locator siteLocator, userID uuid.UUID) (*SiteTransaction, error) {
	site := &SiteTransaction{Transaction: tx}
	err := tx.db.Raw("UPDATE sites SET sync_version = sync_version + 1 WHERE id = "+locator.expression+
		" RETURNING id, owner_id, sync_version, coalesce(find_member_role(id, ?)::text, '')", locator.id, userID).
		Row().Scan(&site.SiteID, &site.OwnerID, &site.Version, &site.Membership.Role)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, newNotFoundError(locator.resource, locator.id)
	}
	if err != nil {
		return nil, fmt.Errorf("lock the site of %s %s: %w", locator.resource, locator.id, err)
	}
	site.Membership.IsOwner = site.OwnerID == userID
	tx.lockedSiteIDs = append(tx.lockedSiteIDs, site.SiteID)
	return site, nil
}

// updateSite writes changes and re-versions the site row. Call it also after a change to the members or the template,
// which the site's document embeds.
func (tx *SiteTransaction) updateSite(changes columnChanges) error {
	return tx.updateRow(&Site{}, tx.SiteID, changes)
}

// updateRow writes changes to the row of model's table with that id, under the transaction's version.
func (tx *SiteTransaction) updateRow(model any, id uuid.UUID, changes columnChanges) error {
	changes["version"] = tx.Version
	if err := tx.db.Model(model).Where("id = ?", id).UpdateColumns(changes).Error; err != nil {
		return fmt.Errorf("update %T %s: %w", model, id, err)
	}
	return nil
}
