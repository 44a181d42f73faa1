package domain

import (
	"time"

	"standfest/server/internal/calendar"
)

// maxEditAgeMonths is about the life of an unused session. It bounds the changes that one day's pushes can add.
const maxEditAgeMonths = 3

// ResolveEditDate returns the date from which an edit applies. editedOn is the device's date, or nil when it sent none.
func ResolveEditDate(editedOn *calendar.Date, receivedAt time.Time) calendar.Date {
	receivedOn := calendar.DateInGermany(receivedAt)
	if editedOn == nil {
		return receivedOn
	}
	return min(max(*editedOn, receivedOn.AddMonths(-maxEditAgeMonths)), receivedOn)
}
