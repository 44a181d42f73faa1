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

const eventReportQuery = `SELECT json_build_object('events', json_agg(document ORDER BY target.ordinality))
	FROM unnest(?::uuid[]) WITH ORDINALITY target (id) JOIN event_documents document USING (id)`

// ScaffoldEvent is something that happened to one scaffold. A trigger keeps it immutable.
type ScaffoldEvent struct {
	ID           uuid.UUID
	SiteID       uuid.UUID
	ScaffoldID   uuid.UUID
	Kind         api.EventKind
	Note         *string
	OccurredOn   calendar.Date
	ReporterID   *uuid.UUID
	ReporterName string
	ReportedAt   time.Time
	ReceivedAt   time.Time
	Version      int64
}

// ReportEvent stores one event per target, all or none.
func (s *Store) ReportEvent(ctx context.Context, push Push, report api.EventReport) (PushResult, error) {
	var eventIDs, scaffoldIDs []uuid.UUID
	for _, target := range report.Targets {
		eventIDs, scaffoldIDs = append(eventIDs, target.ClientID), append(scaffoldIDs, target.ScaffoldID)
	}
	reply := documentQuery{eventReportQuery, formatArray(eventIDs)}
	return s.applySitePush(ctx, push, locateSite(report.SiteID), reply, func(tx *SiteTransaction) error {
		if err := domain.ValidateEventReport(report); err != nil {
			return err
		}
		if err := tx.checkScaffoldsExist(scaffoldIDs); err != nil {
			return err
		}
		events := make([]ScaffoldEvent, len(report.Targets))
		for index, target := range report.Targets {
			events[index] = ScaffoldEvent{
				ID: target.ClientID, SiteID: tx.SiteID, ScaffoldID: target.ScaffoldID, Kind: report.Kind,
				Note: toPointer(report.Note), OccurredOn: report.OccurredOn,
				ReporterID: &push.Author.UserID, ReporterName: push.Author.Name,
				ReportedAt: tx.correctInstant(push, report.ReportedAt), ReceivedAt: tx.now, Version: tx.Version,
			}
		}
		if err := tx.insertRecords(events); err != nil {
			return err
		}
		if !domain.IsBlockingEvent(report.Kind) {
			return nil
		}
		if err := tx.announceBlock(push.Author, string(report.Kind), report.Note.GetOrEmpty(), scaffoldIDs...); err != nil {
			return err
		}
		return tx.refreshScaffoldStates(scaffoldIDs...)
	})
}

// checkScaffoldsExist expects distinct ids.
func (tx *SiteTransaction) checkScaffoldsExist(scaffoldIDs []uuid.UUID) error {
	var scaffoldCount int64
	err := tx.db.Model(&Scaffold{}).Where("site_id = ? AND id = ANY(?::uuid[])", tx.SiteID, formatArray(scaffoldIDs)).
		Count(&scaffoldCount).Error
	if err != nil {
		return fmt.Errorf("count scaffolds of site %s: %w", tx.SiteID, err)
	}
	if int(scaffoldCount) != len(scaffoldIDs) {
		return domain.Errorf(domain.CodeNotFound, "targets names a scaffold that is not on site %s", tx.SiteID)
	}
	return nil
}
