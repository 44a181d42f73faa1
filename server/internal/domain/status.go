package domain

import (
	"bytes"
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"standfest/server/api"
	"standfest/server/internal/calendar"
)

// StatusOverdue is the one status that is not also a stored state.
const StatusOverdue = "overdue"

// Configuration is what a release applies to. A zero value stands for null.
type Configuration struct {
	ScaffoldClass int     `json:"scaffold_class"`
	LoadKnM2      float64 `json:"load_kn_m2"`
	WidthClass    string  `json:"width_class"`
}

// InspectionFacts is the part of an inspection that decides the status.
type InspectionFacts struct {
	ID                   uuid.UUID            `json:"id"`
	Kind                 api.InspectionKind   `json:"kind"`
	PerformedAt          time.Time            `json:"performed_at"`
	Result               api.InspectionResult `json:"result"`
	NextDeadline         *calendar.Date       `json:"next_deadline"`
	Configuration        Configuration        `json:"configuration"`
	AcknowledgedBlockIDs []uuid.UUID          `json:"acknowledged_block_ids"`
}

// DefectFacts is the part of a defect that decides the status.
type DefectFacts struct {
	ID     uuid.UUID        `json:"id"`
	Color  api.DefectColor  `json:"color"`
	Status api.DefectStatus `json:"status"`
}

// EventFacts is the part of an event that decides the status.
type EventFacts struct {
	ID   uuid.UUID     `json:"id"`
	Kind api.EventKind `json:"kind"`
}

// ScaffoldFacts is the input of DeriveScaffoldStatus.
type ScaffoldFacts struct {
	Dismantled    bool              `json:"dismantled"`
	Configuration Configuration     `json:"configuration"`
	Inspections   []InspectionFacts `json:"inspections"`
	Defects       []DefectFacts     `json:"defects"`
	Events        []EventFacts      `json:"events"`
}

// ScaffoldStatus is the result of DeriveScaffoldStatus. State and ValidUntil are stored; the rest depends on the day.
type ScaffoldStatus struct {
	State        api.ScaffoldState `json:"state"`
	ValidUntil   *calendar.Date    `json:"valid_until"`
	Status       string            `json:"status"`
	TrafficLight string            `json:"traffic_light"`
}

// DeriveScaffoldStatus mirrors the app's deriveScaffoldStatus. Both run the cases in api/status-cases.json.
func DeriveScaffoldStatus(facts ScaffoldFacts, today calendar.Date) ScaffoldStatus {
	state, validUntil := deriveState(facts)
	result := ScaffoldStatus{State: state, ValidUntil: validUntil, Status: string(state)}
	switch {
	case state == api.ScaffoldStateDismantled:
		result.TrafficLight = "grey"
	case state != api.ScaffoldStateReleased:
		result.TrafficLight = "red"
	case today > *validUntil:
		result.Status, result.TrafficLight = StatusOverdue, StatusOverdue
	case slices.ContainsFunc(facts.Defects, isOpenYellowDefect):
		result.TrafficLight = "yellow"
	default:
		result.TrafficLight = "green"
	}
	return result
}

// IsRelease reports whether an inspection with that result releases the scaffold.
func IsRelease(result api.InspectionResult) bool {
	return result == api.InspectionResultReleased || result == api.InspectionResultConditional
}

// IsBlockingEvent reports whether an event of that kind blocks the scaffold.
func IsBlockingEvent(kind api.EventKind) bool {
	return kind != api.EventKindUnusedToday
}

func deriveState(facts ScaffoldFacts) (state api.ScaffoldState, validUntil *calendar.Date) {
	if facts.Dismantled {
		return api.ScaffoldStateDismantled, nil
	}
	deciding := findDecidingInspection(facts.Inspections)
	if IsRelease(deciding.Result) && deciding.Configuration == facts.Configuration {
		validUntil = deciding.NextDeadline
	}
	switch {
	case isBlocked(facts, deciding.AcknowledgedBlockIDs):
		return api.ScaffoldStateBlocked, validUntil
	case validUntil != nil:
		return api.ScaffoldStateReleased, validUntil
	default:
		return api.ScaffoldStateErectedNotReleased, nil
	}
}

// findDecidingInspection returns the zero value, which releases and acknowledges nothing, when there is none.
func findDecidingInspection(inspections []InspectionFacts) InspectionFacts {
	var deciding InspectionFacts
	for _, candidate := range inspections {
		order := cmp.Or(candidate.PerformedAt.Compare(deciding.PerformedAt), bytes.Compare(candidate.ID[:], deciding.ID[:]))
		if candidate.Kind == api.InspectionKindQualified && order > 0 {
			deciding = candidate
		}
	}
	return deciding
}

func isBlocked(facts ScaffoldFacts, acknowledgedIDs []uuid.UUID) bool {
	return slices.ContainsFunc(facts.Defects, func(defect DefectFacts) bool {
		return defect.Color == api.DefectColorRed &&
			(defect.Status == api.DefectStatusOpen || !slices.Contains(acknowledgedIDs, defect.ID))
	}) || slices.ContainsFunc(facts.Events, func(event EventFacts) bool {
		return IsBlockingEvent(event.Kind) && !slices.Contains(acknowledgedIDs, event.ID)
	})
}

func isOpenYellowDefect(defect DefectFacts) bool {
	return defect.Color == api.DefectColorYellow && defect.Status == api.DefectStatusOpen
}
