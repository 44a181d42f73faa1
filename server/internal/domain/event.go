package domain

import (
	"github.com/google/uuid"

	"standfest/server/api"
)

// ValidateEventReport checks what the schema cannot express.
func ValidateEventReport(report api.EventReport) error {
	fields := FieldErrors{}
	fields.AddIf(report.Kind == api.EventKindManualBlock && report.Note.GetOrEmpty() == "", "note", FieldRequired)
	addDuplicateErrors(fields, "targets.%d.client_id", report.Targets,
		func(target api.EventTarget) uuid.UUID { return target.ClientID })
	addDuplicateErrors(fields, "targets.%d.scaffold_id", report.Targets,
		func(target api.EventTarget) uuid.UUID { return target.ScaffoldID })
	return fields.Err()
}
