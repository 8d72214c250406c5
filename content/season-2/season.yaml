id: season-2
order: 2
name: Season Two
title: Letters from the Road
releaseDate: 2027-06-01
