package store

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"standfest/server/api"
	"standfest/server/internal/calendar"
	"standfest/server/internal/domain"
)

// Defect is a finding on a scaffold. Its document embeds its photos, so a change to one re-versions the defect.
type Defect struct {
	ID           uuid.UUID
	SiteID       uuid.UUID
	ScaffoldID   uuid.UUID
	InspectionID *uuid.UUID
	Description  string
	Color        api.DefectColor
	DueOn        *calendar.Date
	Status       api.DefectStatus
	ReporterID   *uuid.UUID
	ReporterName string
	CreatedAt    time.Time
	ReceivedAt   time.Time
	ClosedRemark *string
	CloserID     *uuid.UUID
	CloserName   *string
	ClosedAt     *time.Time
	Version      int64
}

// CreateDefect stores a defect and declares its photos. A red one blocks the scaffold before any photo arrives.
func (s *Store) CreateDefect(ctx context.Context, push Push, request api.NewDefect) (PushResult, error) {
	reply := selectDocument("defect_documents", request.ClientID)
	return s.applySitePush(ctx, push, locateScaffold(request.ScaffoldID), reply, func(tx *SiteTransaction) error {
		if err := domain.ValidateNewDefect(request); err != nil {
			return err
		}
		defect := Defect{
			ID: request.ClientID, SiteID: tx.SiteID, ScaffoldID: request.ScaffoldID, InspectionID: toPointer(request.InspectionID),
			Description: request.Description, Color: request.Color, DueOn: toPointer(request.DueOn), Status: api.DefectStatusOpen,
			ReporterID: &push.Author.UserID, ReporterName: push.Author.Name,
			CreatedAt: tx.correctInstant(push, request.CreatedAt), ReceivedAt: tx.now, Version: tx.Version,
		}
		if err := tx.insertRecords(&defect); err != nil {
			return err
		}
		if err := tx.declarePhotos(push, defect.ID, 0, request.Photos...); err != nil {
			return err
		}
		if defect.Color != api.DefectColorRed {
			return nil
		}
		if err := tx.announceBlock(push.Author, "red_defect", defect.Description, defect.ScaffoldID); err != nil {
			return err
		}
		return tx.refreshScaffoldStates(defect.ScaffoldID)
	})
}

// CloseDefect keeps the first closing. A later one only declares its proof photo.
func (s *Store) CloseDefect(ctx context.Context, push Push, defectID uuid.UUID, closing api.DefectClosing) (PushResult, error) {
	reply := selectDocument("defect_documents", defectID)
	return s.applySitePush(ctx, push, locateDefect(defectID), reply, func(tx *SiteTransaction) error {
		if err := domain.ValidateDefectClosing(closing); err != nil {
			return err
		}
		var defect Defect
		if err := tx.db.Take(&defect, "id = ?", defectID).Error; err != nil {
			return fmt.Errorf("load defect %s: %w", defectID, err)
		}
		if closing.ProofPhoto != nil {
			if err := tx.appendPhoto(push, defectID, *closing.ProofPhoto); err != nil {
				return err
			}
		}
		changes := columnChanges{}
		if defect.Status == api.DefectStatusOpen {
			changes = columnChanges{
				"status": api.DefectStatusClosed, "closed_remark": closing.ClosedRemark, "closer_id": push.Author.UserID,
				"closer_name": push.Author.Name, "closed_at": tx.correctInstant(push, closing.ClosedAt),
			}
		}
		if err := tx.updateRow(&Defect{}, defectID, changes); err != nil {
			return err
		}
		return tx.refreshScaffoldStates(defect.ScaffoldID)
	})
}
