// Package calendar provides a date without a time zone.
package calendar

import (
	"database/sql/driver"
	"fmt"
	"time"
	_ "time/tzdata" // The host may have no time zone database.
)

// The year range keeps date arithmetic within four digits, so that dates order as strings.
const (
	minYear = 1900
	maxYear = 2999
)

var germanTimeZone = mustLoadLocation("Europe/Berlin")

// Date is YYYY-MM-DD in Go, JSON and SQL. Dates compare with < and >.
type Date string

// ParseDate accepts an existing day from the years 1900 to 2999.
func ParseDate(text string) (Date, error) {
	if _, err := parseInRange(time.DateOnly, text); err != nil {
		return "", err
	}
	return Date(text), nil
}

// ParseInstant accepts an RFC 3339 time from the years 1900 to 2999.
func ParseInstant(text string) (time.Time, error) {
	return parseInRange(time.RFC3339, text)
}

func parseInRange(layout, text string) (time.Time, error) {
	parsed, err := time.Parse(layout, text)
	if err != nil {
		return time.Time{}, err
	}
	if parsed.Year() < minYear || parsed.Year() > maxYear {
		return time.Time{}, fmt.Errorf("year %d is outside %d to %d", parsed.Year(), minYear, maxYear)
	}
	return parsed, nil
}

// DateOf returns the date of instant in its own location.
func DateOf(instant time.Time) Date {
	return Date(instant.Format(time.DateOnly))
}

// DateInGermany returns the date of instant on the building sites.
func DateInGermany(instant time.Time) Date {
	return DateOf(instant.In(germanTimeZone))
}

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(fmt.Errorf("load time zone %s: %w", name, err))
	}
	return location
}

// AddMonths clamps to the end of the target month: 31 August plus 6 months is the last day of February.
// It panics unless d came from ParseDate or DateOf.
func (d Date) AddMonths(monthCount int) Date {
	start, err := time.Parse(time.DateOnly, string(d))
	if err != nil {
		panic(fmt.Errorf("add months to invalid date %q: %w", d, err))
	}
	lastDay := time.Date(start.Year(), start.Month()+time.Month(monthCount)+1, 0, 0, 0, 0, 0, time.UTC)
	return DateOf(lastDay.AddDate(0, 0, min(start.Day()-lastDay.Day(), 0)))
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return string(d), nil
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan %T into calendar.Date", source)
	}
	*d = DateOf(midnight)
	return nil
}
