package domain

import "standfest/server/api"

// MaxScaffoldsPerSite includes dismantled scaffolds.
const MaxScaffoldsPerSite = 1000

// maxLoadByClass holds the load classes of DIN EN 12811-1, in kN/m².
var maxLoadByClass = map[int]float64{1: 0.75, 2: 1.5, 3: 2, 4: 3, 5: 4.5, 6: 6}

// ValidateNewScaffold checks what the schema cannot express.
func ValidateNewScaffold(scaffold api.NewScaffold) error {
	fields := FieldErrors{}
	fields.AddIf(scaffold.LoadKnM2.GetOrEmpty() > maxLoadByClass[scaffold.ScaffoldClass], "load_kn_m2", FieldOutOfRange)
	return fields.Err()
}

// ValidateScaffoldEdit requires class and load together, so that two edits cannot combine into an overload.
func ValidateScaffoldEdit(edit api.ScaffoldEdit) error {
	fields := FieldErrors{}
	if edit.ScaffoldClass == nil {
		fields.AddIf(edit.LoadKnM2.IsSpecified(), "scaffold_class", FieldRequired)
	} else {
		fields.AddIf(!edit.LoadKnM2.IsSpecified(), "load_kn_m2", FieldRequired)
		fields.AddIf(edit.LoadKnM2.GetOrEmpty() > maxLoadByClass[*edit.ScaffoldClass], "load_kn_m2", FieldOutOfRange)
	}
	return fields.Err()
}
