package domain

import (
	"fmt"

	"standfest/server/api"
)

// MaxSitesPerUser counts memberships, and so bounds the size of a sync cursor.
const MaxSitesPerUser = 500

// ValidateSiteEdit checks what the schema cannot express.
func ValidateSiteEdit(edit api.SiteEdit) error {
	fields := FieldErrors{}
	addDuplicateErrors(fields, "daily_template.%d.key", edit.DailyTemplate.GetOrEmpty(),
		func(item api.TemplateItem) string { return item.Key })
	return fields.Err()
}

// addDuplicateErrors marks each item whose key an earlier item has. pathFormat takes the item's index.
func addDuplicateErrors[Item any, Key comparable](fields FieldErrors, pathFormat string, items []Item, getKey func(Item) Key) {
	seenKeys := make(map[Key]bool, len(items))
	for index, item := range items {
		key := getKey(item)
		if seenKeys[key] {
			fields[fmt.Sprintf(pathFormat, index)] = FieldInvalid
		}
		seenKeys[key] = true
	}
}
