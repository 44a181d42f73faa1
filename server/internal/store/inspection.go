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

// Inspection is a daily check or a qualified inspection. A trigger keeps it immutable.
type Inspection struct {
	ID                   uuid.UUID
	SiteID               uuid.UUID
	ScaffoldID           uuid.UUID
	Kind                 api.InspectionKind
	PerformedAt          time.Time
	PerformedOn          calendar.Date
	ScaffoldLabel        string
	ScaffoldClass        int
	LoadKnM2             *float64 `gorm:"column:load_kn_m2"`
	WidthClass           *api.WidthClass
	Answers              []api.Answer `gorm:"serializer:json"`
	Result               api.InspectionResult
	Reason               *api.InspectionReason
	NextDeadline         *calendar.Date
	Remarks              *string
	SignatureName        *string
	Lat                  *float64
	Lng                  *float64
	AcknowledgedBlockIDs []uuid.UUID `gorm:"column:acknowledged_block_ids;serializer:json"`
	InspectorID          *uuid.UUID
	InspectorName        string
	InspectorCompany     string
	ReceivedAt           time.Time
	Version              int64
}

// CreateInspection stores an inspection. Only a qualified one can change the scaffold's state.
func (s *Store) CreateInspection(ctx context.Context, push Push, request api.NewInspection) (PushResult, error) {
	reply := selectDocument("inspection_documents", request.ClientID)
	return s.applySitePush(ctx, push, locateScaffold(request.ScaffoldID), reply, func(tx *SiteTransaction) error {
		if !tx.Membership.CanInspect(request.Kind) {
			return domain.Errorf(domain.CodeForbidden, "role %s may not save a qualified inspection", tx.Membership.Role)
		}
		if err := domain.ValidateNewInspection(request, tx.now); err != nil {
			return err
		}
		inspection := tx.newInspection(push, request)
		if request.Kind == api.InspectionKindDaily {
			return tx.insertRecords(inspection)
		}
		if err := tx.checkAcknowledgedBlocks(inspection); err != nil {
			return err
		}
		if request.PreviousInspectionID != nil {
			if err := tx.orderAfterPrevious(inspection, *request.PreviousInspectionID); err != nil {
				return err
			}
		}
		if err := tx.insertRecords(inspection); err != nil {
			return err
		}
		if err := tx.announceWithdrawal(push.Author, inspection); err != nil {
			return err
		}
		return tx.refreshScaffoldStates(request.ScaffoldID)
	})
}

func (tx *SiteTransaction) newInspection(push Push, request api.NewInspection) *Inspection {
	return &Inspection{
		ID: request.ClientID, SiteID: tx.SiteID, ScaffoldID: request.ScaffoldID, Kind: request.Kind,
		PerformedAt: tx.correctInstant(push, request.PerformedAt), PerformedOn: request.PerformedOn,
		ScaffoldLabel: request.ScaffoldLabel, ScaffoldClass: request.Configuration.ScaffoldClass,
		LoadKnM2: toPointer(request.Configuration.LoadKnM2), WidthClass: toPointer(request.Configuration.WidthClass),
		Answers: request.Answers, Result: request.Result, Reason: toPointer(request.Reason),
		NextDeadline: toPointer(request.NextDeadline), Remarks: toPointer(request.Remarks),
		SignatureName: toPointer(request.SignatureName), Lat: toPointer(request.Lat), Lng: toPointer(request.Lng),
		AcknowledgedBlockIDs: append([]uuid.UUID{}, request.AcknowledgedBlockIds...),
		InspectorID:          &push.Author.UserID, InspectorName: push.Author.Name, InspectorCompany: push.Author.Company,
		ReceivedAt: tx.now, Version: tx.Version,
	}
}

func (tx *SiteTransaction) checkAcknowledgedBlocks(inspection *Inspection) error {
	var openDefectIDs []uuid.UUID
	err := tx.db.Model(&Defect{}).
		Where("scaffold_id = ? AND color = 'red' AND status = 'open'", inspection.ScaffoldID).
		Where("id = ANY(?::uuid[])", formatArray(inspection.AcknowledgedBlockIDs)).
		Pluck("id", &openDefectIDs).Error
	if err != nil {
		return fmt.Errorf("list open red defects of scaffold %s: %w", inspection.ScaffoldID, err)
	}
	if len(openDefectIDs) > 0 {
		return domain.Errorf(domain.CodeRedDefectOpen, "acknowledged_block_ids names the open red defect %s", openDefectIDs[0])
	}
	return nil
}

// orderAfterPrevious keeps an inspection later than the one that its author knew, whatever the two clocks say.
func (tx *SiteTransaction) orderAfterPrevious(inspection *Inspection, previousID uuid.UUID) error {
	var previous Inspection
	err := tx.db.Select("performed_at").Find(&previous, "id = ? AND scaffold_id = ?", previousID, inspection.ScaffoldID).Error
	if err != nil {
		return fmt.Errorf("load previous inspection %s: %w", previousID, err)
	}
	if !inspection.PerformedAt.After(previous.PerformedAt) {
		inspection.PerformedAt = previous.PerformedAt.Add(time.Millisecond)
	}
	if inspection.PerformedAt.After(inspection.ReceivedAt) {
		inspection.ReceivedAt = inspection.PerformedAt
	}
	return nil
}
