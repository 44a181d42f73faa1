package store

import (
	"fmt"

	"github.com/google/uuid"

	"standfest/server/api"
	"standfest/server/internal/mail"
)

// announceBlock mails the site's other members, once each for all of scaffoldIDs that still stand.
// It skips an unverified address, which may be a stranger's.
func (tx *SiteTransaction) announceBlock(author Caller, cause, note string, scaffoldIDs ...uuid.UUID) error {
	var recipients []User
	err := tx.db.Where("notify_block_mail AND email_verified AND id <> ? AND id IN (SELECT user_id FROM site_members WHERE site_id = ?)",
		author.UserID, tx.SiteID).Find(&recipients).Error
	if err != nil {
		return fmt.Errorf("list mail recipients of site %s: %w", tx.SiteID, err)
	}
	content := mail.Content{Kind: mail.KindBlock, ActorName: author.Name, Cause: cause, Note: note}
	err = tx.db.Model(&Scaffold{}).Where("id = ANY(?::uuid[]) AND dismantled_on IS NULL", formatArray(scaffoldIDs)).
		Order("label").Pluck("label", &content.ScaffoldLabels).Error
	if err != nil {
		return fmt.Errorf("list blocked scaffolds of site %s: %w", tx.SiteID, err)
	}
	if len(content.ScaffoldLabels) == 0 {
		return nil
	}
	return tx.mailAboutSite(content, recipients...)
}

// announceWithdrawal mails like a block when inspection ends a release. Call it before the state is refreshed.
func (tx *SiteTransaction) announceWithdrawal(author Caller, inspection *Inspection) error {
	if inspection.Result != api.InspectionResultNotReleased {
		return nil
	}
	var releasedIDs []uuid.UUID
	err := tx.db.Model(&Scaffold{}).Where(`id = ? AND state = 'released' AND NOT EXISTS (SELECT FROM inspections
		WHERE scaffold_id = scaffolds.id AND kind = 'qualified' AND performed_at > ?)`, inspection.ScaffoldID, inspection.PerformedAt).
		Pluck("id", &releasedIDs).Error
	if err != nil {
		return fmt.Errorf("load state of scaffold %s: %w", inspection.ScaffoldID, err)
	}
	return tx.announceBlock(author, string(inspection.Result), getOrDefault(inspection.Remarks, ""), releasedIDs...)
}

// mailAboutSite adds the site's name to content.
func (tx *SiteTransaction) mailAboutSite(content mail.Content, recipients ...User) error {
	if err := tx.db.Raw("SELECT name FROM sites WHERE id = ?", tx.SiteID).Row().Scan(&content.SiteName); err != nil {
		return fmt.Errorf("load name of site %s: %w", tx.SiteID, err)
	}
	for _, recipient := range recipients {
		if err := tx.enqueueMail(recipient.Email, recipient.Language, content, noticeLifetime); err != nil {
			return err
		}
	}
	return nil
}
