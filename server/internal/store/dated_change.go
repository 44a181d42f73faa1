package store

import (
	"encoding/json"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"standfest/server/api"
	"standfest/server/internal/calendar"
	"standfest/server/internal/domain"
)

// changeHistory is a column of dated changes. Values holds the fields of the view's document that it tracks.
type changeHistory[Values any] struct {
	table, column, view string
}

var (
	ruleHistory          = changeHistory[api.SiteRules]{"sites", "rule_changes", "site_documents"}
	configurationHistory = changeHistory[api.Configuration]{"scaffolds", "configuration_changes", "scaffold_documents"}
)

// recordEdit runs update, which must re-version the row with that id, and keeps the tracked values if it replaced them.
func (h changeHistory[Values]) recordEdit(tx *SiteTransaction, id uuid.UUID, editedOn *calendar.Date, update func() error) error {
	previous, err := h.loadValues(tx, id)
	if err != nil {
		return err
	}
	if err := update(); err != nil {
		return err
	}
	current, err := h.loadValues(tx, id)
	if err != nil {
		return err
	}
	if reflect.DeepEqual(previous, current) {
		return nil
	}
	return h.appendChange(tx, id, domain.ResolveEditDate(editedOn, tx.now), previous)
}

func (h changeHistory[Values]) loadValues(tx *SiteTransaction, id uuid.UUID) (Values, error) {
	var values Values
	var document []byte
	query := selectDocument(h.view, id)
	if err := tx.db.Raw(query.statement, query.argument).Row().Scan(&document); err != nil {
		return values, fmt.Errorf("load %s from %s: %w", id, h.view, err)
	}
	if err := json.Unmarshal(document, &values); err != nil {
		return values, fmt.Errorf("decode %s from %s: %w", id, h.view, err)
	}
	return values, nil
}

// appendChange appends nothing unless changedOn is after the last change, so there is at most one change a day.
// The app's appendChange is its twin.
func (h changeHistory[Values]) appendChange(tx *SiteTransaction, id uuid.UUID, changedOn calendar.Date, previous Values) error {
	change, err := json.Marshal(map[string]any{"changed_on": changedOn, "previous": previous})
	if err != nil {
		return fmt.Errorf("encode a change of %s: %w", id, err)
	}
	statement := fmt.Sprintf(`UPDATE %[1]s SET %[2]s = %[2]s || ?::jsonb
		WHERE id = ? AND coalesce((%[2]s -> -1 ->> 'changed_on')::date, '-infinity') < ?`, h.table, h.column)
	if err := tx.db.Exec(statement, string(change), id, changedOn).Error; err != nil {
		return fmt.Errorf("append to %s of %s: %w", h.column, id, err)
	}
	return nil
}
