package store

import (
	"context"
	"fmt"

	"github.com/google/uuid"
)

// affectedSitesQuery includes the sites that the user has left but has records on.
const affectedSitesQuery = `
SELECT site_id FROM site_members WHERE user_id = @user
UNION SELECT site_id FROM inspections WHERE inspector_id = @user
UNION SELECT site_id FROM scaffold_events WHERE reporter_id = @user
UNION SELECT site_id FROM defects WHERE reporter_id = @user OR closer_id = @user
UNION SELECT site_id FROM defects WHERE id IN (SELECT defect_id FROM photos WHERE author_id = @user)
ORDER BY site_id`

// anonymizingStatements re-version the rows whose documents change, so that phones pull the change.
var anonymizingStatements = []string{
	`UPDATE inspections SET inspector_id = NULL, lat = NULL, lng = NULL, version = @version WHERE site_id = @site AND inspector_id = @user`,
	`UPDATE scaffold_events SET reporter_id = NULL WHERE site_id = @site AND reporter_id = @user`,
	`UPDATE defects SET reporter_id = nullif(reporter_id, @user), closer_id = nullif(closer_id, @user)
		WHERE site_id = @site AND @user IN (reporter_id, closer_id)`,
	`WITH tombstones AS (
		UPDATE photos SET upload_state = 'deleted', object_key = NULL, sha256 = NULL, author_id = NULL
		WHERE author_id = @user AND defect_id IN (SELECT id FROM defects WHERE site_id = @site) RETURNING defect_id)
	UPDATE defects SET version = @version WHERE id IN (SELECT defect_id FROM tombstones)`,
}

// accountStatements end with the user, whose sessions and push receipts go by cascade.
var accountStatements = []string{
	"DELETE FROM invitations WHERE email = (SELECT email FROM users WHERE id = ?)",
	"DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = ?)",
	"DELETE FROM queued_mails WHERE recipient = (SELECT email FROM users WHERE id = ?)",
	"INSERT INTO deleted_accounts (id_hash) SELECT sha256(uuid_send(id)) FROM users WHERE id = ?",
	"DELETE FROM users WHERE id = ?",
}

// ListUsersDueForDeletion returns the users whose request can no longer be withdrawn.
func (s *Store) ListUsersDueForDeletion(ctx context.Context) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := s.db.WithContext(ctx).Model(&DeletionRequest{}).Where("status = 'open' AND scheduled_for <= ?", s.clock.Now(ctx)).
		Pluck("user_id", &userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list due deletion requests: %w", err)
	}
	return userIDs, nil
}

// DeleteAccount carries out a due request, and returns the object keys of the files that the caller must remove.
// A record that the user writes meanwhile makes a foreign key fail the transaction, so nothing is left behind.
func (s *Store) DeleteAccount(ctx context.Context, userID uuid.UUID) (objectKeys []string, err error) {
	err = s.runTransaction(ctx, func(tx *Transaction) error {
		completion := tx.db.Exec("UPDATE deletion_requests SET status = 'done', user_id = NULL WHERE user_id = ? AND scheduled_for <= ?", userID, tx.now)
		if completion.Error != nil || completion.RowsAffected == 0 {
			return completion.Error
		}
		err := tx.visitAffectedSites(userID, func(site *SiteTransaction) error {
			siteObjectKeys, err := site.removeUser(userID)
			objectKeys = append(objectKeys, siteObjectKeys...)
			return err
		})
		if err != nil {
			return err
		}
		return tx.executeAll(accountStatements, userID)
	})
	if err != nil {
		return nil, fmt.Errorf("delete account %s: %w", userID, err)
	}
	return objectKeys, nil
}

// IsAccountDeleted is false for an id that the database does not know, so that a restore makes no phone remove records.
func (s *Store) IsAccountDeleted(ctx context.Context, userID uuid.UUID) (isDeleted bool, err error) {
	err = s.db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM deleted_accounts WHERE id_hash = sha256(uuid_send(?)))", userID).Row().Scan(&isDeleted)
	if err != nil {
		return false, fmt.Errorf("look up deleted account: %w", err)
	}
	return isDeleted, nil
}

func (tx *Transaction) visitAffectedSites(userID uuid.UUID, visit func(*SiteTransaction) error) error {
	var siteIDs []uuid.UUID
	if err := tx.db.Raw(affectedSitesQuery, map[string]any{"user": userID}).Scan(&siteIDs).Error; err != nil {
		return fmt.Errorf("list sites with data of user %s: %w", userID, err)
	}
	for _, siteID := range siteIDs {
		site, err := tx.lockSite(locateSite(siteID))
		if err != nil {
			return err
		}
		if err := visit(site); err != nil {
			return err
		}
	}
	return nil
}

// findSuccessor returns who owns the site without userID: the owner, else the longest-standing site manager, else the
// longest-standing member. It returns the zero User when there is no other member.
func (tx *SiteTransaction) findSuccessor(userID uuid.UUID) (User, error) {
	var successor User
	err := tx.db.Raw(`SELECT users.* FROM users JOIN site_members m ON m.user_id = users.id WHERE m.site_id = ? AND users.id <> ?
		ORDER BY users.id = ? DESC, m.role = 'site_manager' DESC, m.joined_at, users.id LIMIT 1`, tx.SiteID, userID, tx.OwnerID).
		Scan(&successor).Error
	if err != nil {
		return User{}, fmt.Errorf("find next owner of site %s: %w", tx.SiteID, err)
	}
	return successor, nil
}

// removeUser deletes the whole site when it has no other member. It returns the object keys of the deleted photos.
func (tx *SiteTransaction) removeUser(userID uuid.UUID) ([]string, error) {
	successor, err := tx.findSuccessor(userID)
	if err != nil {
		return nil, err
	}
	isSoleMember := successor.ID == uuid.Nil
	var objectKeys []string
	err = tx.db.Model(&Photo{}).Where("object_key IS NOT NULL AND defect_id IN (SELECT id FROM defects WHERE site_id = ?)", tx.SiteID).
		Where("author_id = ? OR ?", userID, isSoleMember).Pluck("object_key", &objectKeys).Error
	if err != nil {
		return nil, fmt.Errorf("list photos of site %s: %w", tx.SiteID, err)
	}
	if isSoleMember {
		return objectKeys, tx.db.Delete(&Site{ID: tx.SiteID}).Error
	}
	if err := tx.executeAll(anonymizingStatements, map[string]any{"site": tx.SiteID, "user": userID, "version": tx.Version}); err != nil {
		return nil, err
	}
	if err := tx.updateSite(columnChanges{"owner_id": successor.ID}); err != nil {
		return nil, err
	}
	return objectKeys, tx.deleteMember(userID)
}

func (tx *Transaction) executeAll(statements []string, argument any) error {
	for _, statement := range statements {
		if err := tx.db.Exec(statement, argument).Error; err != nil {
			return fmt.Errorf("execute %.40q: %w", statement, err)
		}
	}
	return nil
}
