package store

import (
	"fmt"

	"github.com/google/uuid"

	"standfest/server/api"
	"standfest/server/internal/calendar"
	"standfest/server/internal/domain"
)

// scaffoldFactsQuery reads only what can change the stored state: the deciding inspection, and the blocks.
const scaffoldFactsQuery = `
SELECT s.id, s.state, s.valid_until, json_build_object(
  'dismantled', s.dismantled_on IS NOT NULL,
  'configuration', json_build_object('scaffold_class', s.scaffold_class, 'load_kn_m2', s.load_kn_m2, 'width_class', s.width_class),
  'inspections', (SELECT json_agg(document) FROM inspection_documents document WHERE id = (
    SELECT id FROM inspections WHERE scaffold_id = s.id AND kind = 'qualified' ORDER BY performed_at DESC, id DESC LIMIT 1)),
  'defects', (SELECT json_agg(d) FROM (SELECT id, color, status FROM defects WHERE scaffold_id = s.id AND color = 'red') d),
  'events', (SELECT json_agg(e) FROM (SELECT id, kind FROM scaffold_events WHERE scaffold_id = s.id AND kind <> 'unused_today') e)
) AS facts
FROM scaffolds s WHERE s.id = ANY(?::uuid[])`

// refreshScaffoldStates derives the state of each scaffold, and stores it where it changed.
func (tx *SiteTransaction) refreshScaffoldStates(scaffoldIDs ...uuid.UUID) error {
	var scaffolds []struct {
		ID         uuid.UUID
		State      api.ScaffoldState
		ValidUntil *calendar.Date
		Facts      domain.ScaffoldFacts `gorm:"serializer:json"`
	}
	if err := tx.db.Raw(scaffoldFactsQuery, formatArray(scaffoldIDs)).Scan(&scaffolds).Error; err != nil {
		return fmt.Errorf("load scaffold facts on site %s: %w", tx.SiteID, err)
	}
	for _, scaffold := range scaffolds {
		derived := domain.DeriveScaffoldStatus(scaffold.Facts, calendar.DateOf(tx.now))
		if derived.State == scaffold.State && getOrDefault(derived.ValidUntil, "") == getOrDefault(scaffold.ValidUntil, "") {
			continue
		}
		changes := columnChanges{"state": derived.State, "valid_until": derived.ValidUntil, "updated_at": tx.now}
		if err := tx.updateRow(&Scaffold{}, scaffold.ID, changes); err != nil {
			return err
		}
	}
	return nil
}
